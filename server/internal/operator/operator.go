// Package operator holds the commands that an operator runs, in a process beside the live server.
package operator

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"nangan.app/server/internal/database"
)

// Usage lists the commands.
const Usage = `Usage:
  nangan                      run the server
  nangan backup DIRECTORY     copy the database and media to a new directory
  nangan reports list         print the open reports as JSON, oldest first
  nangan reports list-all     the same, with the resolved ones
  nangan reports resolve ID   close a report and release its files
  nangan users suspend USER   sign a user out and refuse their sign-in
  nangan users restore USER   end a suspension
  nangan phones release PHONE unlink a number and sign its account out

USER is an ID, an email or a phone number.`

// ErrUsage is returned for an unknown command or a wrong number of arguments.
var ErrUsage = errors.New("unknown command or wrong number of arguments")

// Run executes the command in arguments on db and writes its result to output.
func Run(ctx context.Context, db *database.DB, now time.Time, arguments []string, output io.Writer) error {
	if len(arguments) < 2 {
		return ErrUsage
	}
	command, operands := arguments[0]+" "+arguments[1], arguments[2:]
	if len(operands) == 0 && (command == "reports list" || command == "reports list-all") {
		return printReports(db.Reader(ctx), command == "reports list-all", output)
	}
	write, isKnown := writeCommands[command]
	if !isKnown || len(operands) != 1 {
		return ErrUsage
	}
	var result string
	err := db.Write(ctx, func(tx *database.Tx) (err error) {
		result, err = write(tx, strings.TrimSpace(operands[0]), now)
		return err
	})
	if err == nil {
		_, err = fmt.Fprintln(output, result)
	}
	return err
}

// writeCommands take one operand and return the line to print.
var writeCommands = map[string]func(tx *database.Tx, operand string, now time.Time) (string, error){
	"reports resolve": resolveReport,
	"users suspend":   suspendUser,
	"users restore":   restoreUser,
	"phones release":  releasePhone,
}
