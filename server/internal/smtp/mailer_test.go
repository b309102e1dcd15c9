package smtp_test

import (
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"net/netip"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/internal/config"
	"dosekeep/server/internal/smtp"
	"dosekeep/server/internal/testsupport"
)

const email = "ada@example.com"

func TestEmailHasTheCodeInTextAndHTML(t *testing.T) {
	server := testsupport.StartMailServer(t)

	require.NoError(t, smtp.NewMailer(server.Settings).SendCode(t.Context(), email, "001234"))

	message, err := mail.ReadMessage(strings.NewReader(server.ListMessages(email)[0]))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for _, expectedType := range []string{"text/plain", "text/html"} {
		part, err := parts.NextPart()
		require.NoError(t, err)
		content, err := io.ReadAll(part)
		require.NoError(t, err)
		assert.Contains(t, part.Header.Get("Content-Type"), expectedType)
		assert.Contains(t, string(content), "001234")
		assert.Contains(t, string(content), "expires in 10 minutes")
	}
}

func TestNothingIsSentInPlaintextWhenTLSIsConfigured(t *testing.T) {
	for _, mode := range []string{config.TLSStartTLS, config.TLSImplicit} {
		server := testsupport.StartMailServer(t)
		settings := server.Settings
		settings.TLS = mode

		err := smtp.NewMailer(settings).SendCode(t.Context(), email, "001234")

		require.Error(t, err, mode)
		assert.Empty(t, server.ListMessages(email), mode)
	}
}

func TestConfiguredCredentialsAreNotIgnored(t *testing.T) {
	settings := testsupport.StartMailServer(t).Settings
	settings.Username, settings.Password = "user", "password"

	err := smtp.NewMailer(settings).SendCode(t.Context(), email, "001234")

	assert.ErrorContains(t, err, "SMTP AUTH")
}

func TestUnresponsiveServerTimesOut(t *testing.T) {
	// The kernel completes the connection, but nothing accepts it or sends a greeting.
	silentAddress := testsupport.Listen(t).Addr().String()
	settings := config.SMTP{
		Host: "127.0.0.1", Port: netip.MustParseAddrPort(silentAddress).Port(), From: email, TLS: config.TLSNone,
	}

	err := smtp.NewMailer(settings).SendCode(t.Context(), email, "001234")

	assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
}
