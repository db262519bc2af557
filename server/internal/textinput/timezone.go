package textinput

import (
	"time"
	// The server's host need not have a time zone database.
	_ "time/tzdata"
)

var bangkokTime = time.FixedZone("Asia/Bangkok", 7*60*60)

// ParseTimeZone returns the zone with this IANA name, or Bangkok's when name is nil or unknown.
func ParseTimeZone(name *string) *time.Location {
	if name != nil && *name != "" && *name != "Local" {
		if location, err := time.LoadLocation(*name); err == nil {
			return location
		}
	}
	return bangkokTime
}
