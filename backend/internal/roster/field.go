package roster

import (
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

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
func NormalizeCode(code string) string {
	return norm.NFC.String(strings.ToUpper(strings.TrimSpace(removeInvisible(code))))
}

// normalizeText trims text and collapses its white space.
func normalizeText(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(removeInvisible(text)), " "))
}

// removeInvisible drops the control and zero-width characters that pasted text carries.
func removeInvisible(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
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
