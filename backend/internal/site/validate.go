package site

import (
	"regexp"
	"strings"

	"calendula/internal/freetext"
	"calendula/internal/localtime"
	"calendula/internal/mail"
	"calendula/internal/problem"
)

// phonePattern accepts what a dialler can call: at least 3 digits, with the usual separators.
var phonePattern = regexp.MustCompile(`^\(?\+?([ ().-]*[0-9]){3,}\)?$`)

// RequireText cleans text, or returns a problem that names field if nothing remains.
func RequireText(field, text string) (string, error) {
	cleaned := freetext.Clean(text)
	if cleaned == "" {
		return "", problem.Invalid(field, "required_field", "%s must not be empty", field)
	}
	return cleaned, nil
}

// NormalizePhone collapses the white space in a phone number, which may be empty. It returns a
// problem that names field if the number cannot be dialled.
func NormalizePhone(field, phone string) (string, error) {
	normalized := strings.Join(strings.Fields(phone), " ")
	if normalized != "" && !phonePattern.MatchString(normalized) {
		return "", problem.Invalid(field, "invalid_phone", "%s is not a phone number", field)
	}
	return normalized, nil
}

func normalizeOptionalAddress(field, address string) (string, error) {
	if strings.TrimSpace(address) == "" {
		return "", nil
	}
	return mail.NormalizeAddress(field, address)
}

func validateTimeZone(name string) error {
	if _, isKnown := localtime.LoadZone(name); !isKnown || name == "" {
		return problem.Invalid("timeZone", "unknown_time_zone", "timeZone %q is not an IANA time zone", name)
	}
	return nil
}
