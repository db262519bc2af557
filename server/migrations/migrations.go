// Package migrations embeds the versioned SQL that creates and upgrades the database.
// Times are stored as integer milliseconds since the Unix epoch.
package migrations

import "embed"

// Files holds the goose migrations.
//
//go:embed *.sql
var Files embed.FS
