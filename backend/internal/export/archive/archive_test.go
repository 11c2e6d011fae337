package archive

import (
	"archive/zip"
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTextCannotBecomeFormula(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"=SUM(A1)":          "'=SUM(A1)",
		"+44 20":            "'+44 20",
		"-2+3":              "'-2+3",
		"@home":             "'@home",
		"  =1+1":            "  '=1+1",
		"\t=1+1":            "\t'=1+1",
		"\u200b=1+1":        "\u200b'=1+1",
		"＝1+1":              "'＝1+1",
		`tired;"=1+1"`:      `tired;"'=1+1"`,
		"tired\n- and sore": "tired\n'- and sore",
		"LDN-0142":          "LDN-0142",
		"pain = 3":          "pain = 3",
		"":                  "",
	} {
		assert.Equal(t, expected, formatValue(text))
	}
}

func TestNegativeNumberStaysNumeric(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "-3", formatValue(-3))
}

func TestInterruptedOutputDoesNotOpenAsArchive(t *testing.T) {
	t.Parallel()
	errSource := errors.New("source failed")
	source := func(_ context.Context, emit func([]string) error) error {
		for range 10_000 {
			if err := emit([]string{rand.Text()}); err != nil {
				return err
			}
		}
		return errSource
	}
	var output bytes.Buffer

	err := Write(t.Context(), &output, nil, []File{NewNDJSON("rows.ndjson", "", source)})

	require.ErrorIs(t, err, errSource)
	require.NotZero(t, output.Len())
	_, err = zip.NewReader(bytes.NewReader(output.Bytes()), int64(output.Len()))
	assert.ErrorIs(t, err, zip.ErrFormat)
}
