// Package localtime converts instants to calendar dates. A date is a time.Time at midnight UTC,
// as pgx and the API types represent it.
package localtime

import (
	"path"
	"sync"
	"time"
	_ "time/tzdata" // The binary must resolve any phone's zone, whatever the host has installed.
)

// zones caches *time.Location by name, because time.LoadLocation reads a file on every call.
var zones sync.Map

// LoadZone returns the IANA time zone with that name, and whether it exists.
func LoadZone(name string) (*time.Location, bool) {
	if cached, ok := zones.Load(name); ok {
		return cached.(*time.Location), true
	}
	zone, err := time.LoadLocation(name)
	// A name that path.Clean would change is an alias that PostgreSQL does not accept.
	if err != nil || name == "Local" || name != path.Clean(name) {
		return nil, false
	}
	zones.Store(name, zone)
	return zone, true
}

// GetZone returns the IANA time zone with that name, or UTC if it is unknown.
func GetZone(name string) *time.Location {
	if zone, isKnown := LoadZone(name); isKnown {
		return zone
	}
	return time.UTC
}

// GetDate returns the calendar date of instant in instant's own location.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDateInZone returns the calendar date of instant in the named zone, or in UTC if it is unknown.
func GetDateInZone(instant time.Time, zoneName string) time.Time {
	return GetDate(instant.In(GetZone(zoneName)))
}

// GetMidnight returns the instant at which date begins in the named zone, or in UTC if it is unknown.
func GetMidnight(date time.Time, zoneName string) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, GetZone(zoneName))
}

// GetDayEnd returns the midnight at which date ends.
func GetDayEnd(date time.Time, zoneName string) time.Time {
	return GetMidnight(date.AddDate(0, 0, 1), zoneName)
}

// CountDays returns the number of days from one date to another.
func CountDays(from, to time.Time) int {
	return int(to.Sub(from) / (24 * time.Hour))
}
