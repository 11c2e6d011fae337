package localtime

import "time"

// GetMidnight returns the instant at which date begins in the named zone, or in UTC if it is unknown.
func GetMidnight(date time.Time, zoneName string) time.Time {
	zone, isKnown := LoadZone(zoneName)
	if !isKnown {
		zone = time.UTC
	}
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, zone)
}
