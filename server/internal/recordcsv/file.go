// Package recordcsv writes work records as a CSV file that spreadsheets open as text.
package recordcsv

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// timeLayout is one that spreadsheets read as a date in every locale.
const timeLayout = "2006-01-02 15:04:05"

// File collects rows in one language and time zone.
type File struct {
	language      api.Language
	location      *time.Location
	namesByUserID map[string]string
	rows          [][]string
}

// NewFile returns a file that holds the header row.
func NewFile(language api.Language, location *time.Location) *File {
	file := &File{language: language, location: location, namesByUserID: map[string]string{}}
	header := make([]string, len(columnKeys))
	for index, key := range columnKeys {
		header[index] = file.translate(key)
	}
	file.rows = [][]string{header}
	return file
}

// AddUsers supplies the names for later records.
func (file *File) AddUsers(profiles []api.Profile) {
	for _, profile := range profiles {
		file.namesByUserID[profile.ID] = cmp.Or(profile.DisplayName, model.DeletedUserNames[file.language])
	}
}

// AddRecord adds one row for each event of record. confirmations are those of an important message.
func (file *File) AddRecord(record api.WorkRecord, confirmations []api.Confirmation) {
	content := describeRecord(record, confirmations)
	if len(content.events) == 0 {
		content.events = []event{{}}
	}
	for _, entry := range content.events {
		row := []string{
			file.translate(string(record.Type)), content.title, content.details, file.translate(string(record.State)),
			file.namesByUserID[record.AuthorID], file.formatTime(&record.CreatedAt), file.formatTime(content.dueAt),
			file.translate(entry.labelKey), file.namesByUserID[entry.userID], file.formatTime(entry.at), file.formatTime(entry.receivedAt),
			file.namesByUserID[entry.assigneeID], entry.note,
		}
		for index, cell := range row {
			row[index] = escapeFormula(cell)
		}
		file.rows = append(file.rows, row)
	}
}

// Encode returns the file's bytes.
func (file *File) Encode() ([]byte, error) {
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	err := writer.WriteAll(file.rows)
	return buffer.Bytes(), err
}

func (file *File) translate(key string) string {
	if file.language == api.LanguageTh {
		return labels[key].thai
	}
	return labels[key].english
}

func (file *File) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(file.location).Format(timeLayout)
}

// escapeFormula puts an apostrophe before a cell that a spreadsheet would evaluate.
func escapeFormula(cell string) string {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(cell, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
	}))
	if strings.ContainsRune("=+-@＝＋－＠", first) {
		return "'" + cell
	}
	return cell
}
