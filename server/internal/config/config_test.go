package config

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// loadWith loads the required variables together with overrides.
func loadWith(overrides map[string]string) (Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://localhost/dosekeep",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"SMTP_HOST":    "localhost",
		"SMTP_FROM":    "Dosekeep <no-reply@example.com>",
	}
	maps.Copy(environment, overrides)
	return Load(environment)
}

func TestDefaultsRequireTLSAndTrustNoOriginOrProxy(t *testing.T) {
	config, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, TLSStartTLS, config.TLS)
	assert.Equal(t, HTTP{Addr: ":8080", SignInRequestsPerHour: 100, RequestsPerMinute: 600}, config.HTTP)
}

func TestDefaultPortFollowsTheTLSMode(t *testing.T) {
	for mode, expectedPort := range map[string]uint16{"starttls": 587, "implicit": 465, "none": 25} {
		config, err := loadWith(map[string]string{"SMTP_TLS": mode})

		require.NoError(t, err)
		assert.Equal(t, expectedPort, config.Port, mode)
	}
}

func TestListsAreNormalized(t *testing.T) {
	config, err := loadWith(map[string]string{
		"CORS_ALLOWED_ORIGINS": "http://localhost:8081/, https://example.com,",
		"TRUSTED_PROXIES":      "192.0.2.0/24, 127.0.0.1 ,::1",
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"http://localhost:8081", "https://example.com"}, config.CORSAllowedOrigins)
	assert.Equal(t, []string{"192.0.2.0/24", "127.0.0.1/32", "::1/128"}, config.TrustedProxies)
}

func TestErrorNamesTheVariable(t *testing.T) {
	for _, testCase := range []struct{ variable, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", strings.Repeat("s", 31)},
		{"SMTP_HOST", ""},
		{"SMTP_PORT", "70000"},
		{"SMTP_FROM", "Dosekeep"},
		{"SMTP_TLS", "yes"},
		{"SMTP_USERNAME", "without-password"},
		{"HTTP_ADDR", "8080"},
		{"CORS_ALLOWED_ORIGINS", "*"},
		{"CORS_ALLOWED_ORIGINS", "https://example.com/app"},
		{"TRUSTED_PROXIES", "proxy"},
		{"RATE_LIMIT_SIGN_IN_PER_HOUR", "0"},
		{"RATE_LIMIT_REQUESTS_PER_MINUTE", "0"},
		{"RATE_LIMIT_REQUESTS_PER_MINUTE", "many"},
	} {
		_, err := loadWith(map[string]string{testCase.variable: testCase.value})

		assert.ErrorContains(t, err, testCase.variable, "value %q", testCase.value)
	}
}
