// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Values of SMTP_TLS.
const (
	TLSStartTLS = "starttls"
	TLSImplicit = "implicit"
	TLSNone     = "none"
)

// Config holds every setting. The README describes each variable.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`
	SMTP
	HTTP
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT"`
	From     string `env:"SMTP_FROM,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
}

// HTTP holds the settings of the HTTP server.
type HTTP struct {
	Addr                  string   `env:"HTTP_ADDR" envDefault:":8080"`
	CORSAllowedOrigins    []string `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies        []string `env:"TRUSTED_PROXIES"` // CIDR prefixes after Load
	SignInRequestsPerHour int      `env:"RATE_LIMIT_SIGN_IN_PER_HOUR" envDefault:"100"`
	RequestsPerMinute     int      `env:"RATE_LIMIT_REQUESTS_PER_MINUTE" envDefault:"600"`
}

// Load parses and validates environment. Its error names the variable and quotes no secret.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		// The library's message names the struct field instead of the variable.
		field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
		return Config{}, fmt.Errorf("%s: %w", field.Tag.Get("env"), parseErr.Err)
	}
	if err != nil {
		return Config{}, err
	}

	if len(config.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d bytes", minSecretBytes)
	}
	if err := normalizeSMTP(&config.SMTP); err != nil {
		return Config{}, err
	}
	if err := normalizeHTTP(&config.HTTP); err != nil {
		return Config{}, err
	}
	return config, nil
}

func normalizeSMTP(settings *SMTP) error {
	defaultPorts := map[string]uint16{TLSStartTLS: 587, TLSImplicit: 465, TLSNone: 25}
	defaultPort, isKnownMode := defaultPorts[settings.TLS]
	if !isKnownMode {
		return fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", settings.TLS)
	}
	if settings.Port == 0 {
		settings.Port = defaultPort
	}
	if _, err := mail.ParseAddress(settings.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be an email address, got %q", settings.From)
	}
	if (settings.Username == "") != (settings.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	return nil
}

func normalizeHTTP(settings *HTTP) error {
	if _, _, err := net.SplitHostPort(settings.Addr); err != nil {
		return fmt.Errorf("HTTP_ADDR must be host:port or :port, got %q", settings.Addr)
	}
	if settings.SignInRequestsPerHour < 1 {
		return errors.New("RATE_LIMIT_SIGN_IN_PER_HOUR must be at least 1")
	}
	if settings.RequestsPerMinute < 1 {
		return errors.New("RATE_LIMIT_REQUESTS_PER_MINUTE must be at least 1")
	}

	var err error
	if settings.CORSAllowedOrigins, err = normalizeList(settings.CORSAllowedOrigins, normalizeOrigin); err != nil {
		return fmt.Errorf("CORS_ALLOWED_ORIGINS: %w", err)
	}
	if settings.TrustedProxies, err = normalizeList(settings.TrustedProxies, normalizePrefix); err != nil {
		return fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	return nil
}

// normalizeList applies normalize to each trimmed value, and drops blank values.
func normalizeList(values []string, normalize func(string) (string, error)) ([]string, error) {
	values = slices.DeleteFunc(values, func(value string) bool { return strings.TrimSpace(value) == "" })
	for index, value := range values {
		normalized, err := normalize(strings.TrimSpace(value))
		if err != nil {
			return nil, err
		}
		values[index] = normalized
	}
	return values, nil
}

func normalizeOrigin(value string) (string, error) {
	origin := strings.TrimSuffix(value, "/")
	parsed, err := url.Parse(origin)
	if err != nil || parsed.Host == "" || origin != parsed.Scheme+"://"+parsed.Host {
		return "", fmt.Errorf("expected scheme://host[:port], got %q", value)
	}
	return origin, nil
}

func normalizePrefix(value string) (string, error) {
	if address, err := netip.ParseAddr(value); err == nil {
		return netip.PrefixFrom(address, address.BitLen()).String(), nil
	}
	if _, err := netip.ParsePrefix(value); err != nil {
		return "", fmt.Errorf("expected an IP address or CIDR prefix, got %q", value)
	}
	return value, nil
}
