package reading

import (
	"fmt"

	"calendula/internal/api"
	"calendula/internal/problem"
)

// Values is one measurement. Pressures are in mmHg, and Pulse is nil if it is unknown.
type Values struct {
	Systolic  int  `json:"systolic"`
	Diastolic int  `json:"diastolic"`
	Pulse     *int `json:"pulse,omitempty"`
}

// Thresholds are a site's alert limits. A value equal to a limit alerts.
type Thresholds struct {
	HighSystolic, HighDiastolic, LowSystolic, HighPulse int
}

// Validate returns a problem that names the first invalid field, or nil.
// common/testdata/readings.json holds the cases that it shares with the app.
func Validate(values Values) error {
	ranges := []struct {
		field    string
		value    *int
		min, max int
	}{
		{"systolic", &values.Systolic, 60, 260},
		{"diastolic", &values.Diastolic, 30, 160},
		{"pulse", values.Pulse, 30, 220},
	}
	for _, r := range ranges {
		if r.value != nil && (*r.value < r.min || *r.value > r.max) {
			return problem.Invalid(r.field, "out_of_range", "%s must be from %d to %d, got %d", r.field, r.min, r.max, *r.value)
		}
	}
	if values.Systolic <= values.Diastolic {
		return problem.Invalid("systolic", "systolic_not_above_diastolic", "systolic %d must be above diastolic %d", values.Systolic, values.Diastolic)
	}
	return nil
}

// FindCauses returns the reasons for which valid values alert.
func FindCauses(values Values, thresholds Thresholds) []api.AlertCause {
	var causes []api.AlertCause
	addCause := func(key string, severity int, summary string) {
		causes = append(causes, api.AlertCause{Key: key, Urgency: api.UrgencyUrgent, Severity: float64(severity), Summary: summary})
	}
	pressure := fmt.Sprintf("%d/%d mmHg", values.Systolic, values.Diastolic)
	if values.Systolic >= thresholds.HighSystolic || values.Diastolic >= thresholds.HighDiastolic {
		addCause("pressure:high", values.Systolic, "High blood pressure "+pressure)
	}
	if values.Systolic <= thresholds.LowSystolic {
		addCause("pressure:low", -values.Systolic, "Low blood pressure "+pressure)
	}
	if values.Pulse != nil && *values.Pulse >= thresholds.HighPulse {
		addCause("pulse:high", *values.Pulse, fmt.Sprintf("Fast pulse %d bpm", *values.Pulse))
	}
	return causes
}
