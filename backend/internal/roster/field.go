package roster

import (
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"calendula/internal/api"
	"calendula/internal/site"
)

const (
	maxNameLength  = 120
	maxPhoneLength = 32
	minBirthYear   = 1900
)

// codePattern admits no comma or formula prefix, so a code is safe in any CSV output.
var codePattern = regexp.MustCompile(`^[\pL\pN][\pL\pN _./-]{0,63}$`)

// NormalizeCode trims and upper-cases a participant code. Leading zeros stay.
func NormalizeCode(code string) string { return strings.ToUpper(normalizeText(code)) }

// normalizeText collapses white space, and drops the invisible characters that pasted text carries.
func normalizeText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(visible), " ")
}

// Each check takes a normalised value, and returns the cause of its fault, or "" if it is valid.

func checkCode(code string) api.RosterFaultCause {
	switch {
	case code == "":
		return api.RosterFaultCauseMissingCode
	case !codePattern.MatchString(code):
		return api.RosterFaultCauseInvalidCode
	default:
		return ""
	}
}

func checkBirthDate(birthDate, today time.Time) api.RosterFaultCause {
	if birthDate.Year() < minBirthYear || birthDate.After(today) {
		return api.RosterFaultCauseImplausibleDate
	}
	return ""
}

func checkName(name string) api.RosterFaultCause {
	if utf8.RuneCountInString(name) > maxNameLength {
		return api.RosterFaultCauseNameTooLong
	}
	return ""
}

func checkPhone(phone string) api.RosterFaultCause {
	if _, err := site.NormalizePhone("phone", phone); err != nil || len(phone) > maxPhoneLength {
		return api.RosterFaultCauseInvalidPhone
	}
	return ""
}
