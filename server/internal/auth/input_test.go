package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailAcceptsTypedAndPastedInput(t *testing.T) {
	for input, expected := range map[string]string{
		"\u00a0Ada@Example.COM\t":     "ada@example.com",
		"\u202aada@example.com\u202c": "ada@example.com",
		"o'brien+meds@mail.example":   "o'brien+meds@mail.example",
	} {
		email, err := normalizeEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeEmailRejectsAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "ada", "ada@", "@example.com", "ada@example", "ada@example..com", "ada@[192.0.2.1]",
		"a da@example.com", "a\u00a0da@example.com", "ada\x00@example.com", `"a b"@example.com`,
		"Ada <ada@example.com>", "ada@example.com, grace@example.com",
		"ada@example.com\r\nBcc: grace@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := normalizeEmail(input)

		assert.ErrorIs(t, err, ErrInvalidEmail, "%q", input)
	}
}

func TestNormalizeCodeRemovesSpacesAndKeepsLeadingZeros(t *testing.T) {
	for _, input := range []string{"001234", " 001 234\n", "001\u00a0234\u200b"} {
		code, err := normalizeCode(input)

		require.NoError(t, err, input)
		assert.Equal(t, "001234", code)
	}
}

func TestGeneratedCodesHaveSixDigits(t *testing.T) {
	// One code in ten is below 100000 and needs a leading zero.
	for range 1000 {
		code, err := generateCode()

		require.NoError(t, err)
		require.Regexp(t, `^\d{6}$`, code)
	}
}
