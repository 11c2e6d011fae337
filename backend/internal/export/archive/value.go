package archive

import (
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
)

// Value is a cell's content. A nil pointer is an empty cell.
type Value interface {
	string | bool | *bool | int | *int | int64 | *float64 | types.Date | time.Time | *time.Time | uuid.UUID | *uuid.UUID
}

// formulaPrefixes start a formula in a spreadsheet. The last four are the full-width forms.
const formulaPrefixes = "=+-@＝＋－＠"

func getTypeName(value any) string {
	switch value.(type) {
	case bool, *bool:
		return "boolean"
	case int, *int, int64:
		return "integer"
	case *float64:
		return "decimal"
	case types.Date:
		return "date"
	case time.Time, *time.Time:
		return "datetime"
	case uuid.UUID, *uuid.UUID:
		return "id"
	default:
		return "text"
	}
}

func formatValue(value any) string {
	switch typed := value.(type) {
	case string:
		return escapeFormulas(typed)
	case bool:
		return strconv.FormatBool(typed)
	case int:
		return strconv.Itoa(typed)
	case int64:
		return strconv.FormatInt(typed, 10)
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64)
	case types.Date:
		return typed.Format(time.DateOnly)
	case time.Time:
		return typed.UTC().Format(time.RFC3339)
	case uuid.UUID:
		return typed.String()
	case *bool:
		return formatOptional(typed)
	case *int:
		return formatOptional(typed)
	case *float64:
		return formatOptional(typed)
	case *time.Time:
		return formatOptional(typed)
	case *uuid.UUID:
		return formatOptional(typed)
	default:
		panic("formatValue lacks a case for a type of Value")
	}
}

func formatOptional[V any](value *V) string {
	if value == nil {
		return ""
	}
	return formatValue(*value)
}

// escapeFormulas inserts an apostrophe before each formula prefix that could start a cell.
func escapeFormulas(text string) string {
	var escaped strings.Builder
	copiedLength, isCellStart := 0, true
	for offset, character := range text {
		if isCellStart && strings.ContainsRune(formulaPrefixes, character) {
			escaped.WriteString(text[copiedLength:offset] + "'")
			copiedLength = offset
		}
		isCellStart = (isCellStart && isIgnoredAtCellStart(character)) || isCellSeparator(character)
	}
	return escaped.String() + text[copiedLength:]
}

func isIgnoredAtCellStart(character rune) bool {
	return character == '"' || !unicode.IsGraphic(character) || unicode.IsSpace(character)
}

// isCellSeparator reports whether character starts a new cell, even inside quotes, in a spreadsheet
// whose locale does not split on commas.
func isCellSeparator(character rune) bool {
	return character == ';' || character == '\t' || character == '\r' || character == '\n'
}
