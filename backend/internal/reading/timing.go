package reading

import (
	"time"

	"calendula/internal/api"
	"calendula/internal/localtime"
	"calendula/internal/problem"
)

const (
	deviceTimeLayout = "2006-01-02T15:04:05"
	// clockTolerance is how far a clock may run ahead before its time counts as unreliable.
	clockTolerance = 5 * time.Minute
)

// timing is when a reading was measured. measuredAt is in the phone's time zone.
type timing struct {
	measuredAt time.Time
	quality    api.ReadingTimeQuality
}

// resolveTiming dates a write. It replaces a future time with the time of import, because that
// reading would otherwise be listed as the latest until its time came.
func resolveTiming(write api.ReadingWrite, enrolledAt, now time.Time) (timing, error) {
	zone, isKnown := localtime.LoadZone(write.TimeZone)
	if !isKnown {
		zone = write.RecordedAt.Location()
	}
	result := timing{write.RecordedAt.In(zone), api.ReadingTimeQualityExact}
	if write.DeviceTime != nil {
		measuredAt, err := time.ParseInLocation(deviceTimeLayout, *write.DeviceTime, zone)
		if err != nil {
			return timing{}, problem.Invalid("deviceTime", "invalid_field", "deviceTime must have the form %s", deviceTimeLayout)
		}
		result.measuredAt = measuredAt
	} else if write.Source == api.ReadingSourceDevice {
		result.quality = api.ReadingTimeQualityEstimated
	}
	importedAt := getEarlier(write.RecordedAt, now)
	switch {
	case result.measuredAt.After(importedAt.Add(clockTolerance)):
		result = timing{importedAt.In(zone), api.ReadingTimeQualityUnreliable}
	case result.measuredAt.Before(enrolledAt):
		result.quality = api.ReadingTimeQualityUnreliable
	}
	return result, nil
}

func getEarlier(first, second time.Time) time.Time {
	if first.Before(second) {
		return first
	}
	return second
}
