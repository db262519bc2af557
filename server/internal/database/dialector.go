package database

import (
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// dialector is GORM's SQLite dialect without two costs of each query.
type dialector struct {
	sqlite.Dialector
}

// BindVarTo writes a parameter behind a unary plus, which changes neither its value nor the use of
// indexes. SQLite's planner inspects a bare parameter, and then compiles the cached statement again
// on every run.
func (dialector) BindVarTo(writer clause.Writer, _ *gorm.Statement, _ any) {
	_, _ = writer.WriteString("+?")
}

// Explain skips the formatting of bound values, which GORM's Scan requests even for a silent logger.
func (dialector) Explain(query string, _ ...any) string {
	return query
}
