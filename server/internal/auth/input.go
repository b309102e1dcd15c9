package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"
)

const maxEmailBytes = 254

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// normalizeEmail accepts a bare address only: no display name, comment, quoting or list.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(input, isInvisible))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") || strings.ContainsFunc(email, isInvisible) {
		return "", ErrInvalidEmail
	}
	return email, nil
}

// normalizeCode rejects input that cannot be a code, so that it does not use up an attempt.
func normalizeCode(input string) (string, error) {
	code := strings.Join(strings.FieldsFunc(input, isInvisible), "")
	if !codePattern.MatchString(code) {
		return "", ErrWrongCode
	}
	return code, nil
}

// isInvisible matches whitespace and the zero-width format characters that pasted text carries.
func isInvisible(r rune) bool {
	return unicode.IsSpace(r) || unicode.Is(unicode.Cf, r)
}
