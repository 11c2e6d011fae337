// Package freetext normalises text that a person typed.
package freetext

import "strings"

// Clean trims text and removes U+0000, which PostgreSQL cannot store.
func Clean(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}
