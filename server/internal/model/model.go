// Package model defines the GORM models. The schema itself is in package migrations.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Timestamp is a time stored as milliseconds since the Unix epoch.
type Timestamp int64

// NewTimestamp truncates instant to milliseconds.
func NewTimestamp(instant time.Time) Timestamp {
	return Timestamp(instant.UnixMilli())
}

// Time returns the timestamp in UTC.
func (timestamp Timestamp) Time() time.Time {
	return time.UnixMilli(int64(timestamp)).UTC()
}

// NewID returns a UUIDv7, whose time prefix keeps index inserts sequential.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// FormatOptionalTime returns timestamp in UTC, or nil for nil.
func FormatOptionalTime(timestamp *Timestamp) *time.Time {
	if timestamp == nil {
		return nil
	}
	return new(timestamp.Time())
}

// ClampTapTime returns tapTime limited to the range from earliest to now, because a phone's clock
// can be wrong. It returns now when tapTime is nil.
func ClampTapTime(tapTime *time.Time, earliest, now Timestamp) Timestamp {
	if tapTime == nil {
		return now
	}
	return min(max(NewTimestamp(*tapTime), earliest), now)
}
