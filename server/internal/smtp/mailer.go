// Package smtp sends sign-in codes by email.
package smtp

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	"github.com/wneessen/go-mail"

	"dosekeep/server/internal/auth"
	"dosekeep/server/internal/config"
)

// commandTimeout bounds the wait for a mail server that has stopped responding.
const commandTimeout = 5 * time.Second

var (
	//go:embed code.txt code.html
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "code.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "code.html"))
)

// Mailer implements auth.Mailer with one SMTP connection per email.
type Mailer struct {
	settings config.SMTP
}

// NewMailer returns a Mailer. It does not connect.
func NewMailer(settings config.SMTP) *Mailer {
	return &Mailer{settings: settings}
}

// SendCode implements auth.Mailer.
func (m *Mailer) SendCode(ctx context.Context, email, code string) error {
	message, err := m.composeMessage(email, code)
	if err != nil {
		return err
	}
	client, err := mail.NewClient(m.settings.Host, m.getClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}

	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// A failure to close the connection does not undo the delivery.
		return nil
	}
	if sendErr, ok := errors.AsType[*mail.SendError](err); ok {
		// The library's message and the server's reply both quote the recipient.
		return fmt.Errorf("%s: SMTP status %d", sendErr.Reason, sendErr.ErrorCode())
	}
	return err
}

func (m *Mailer) composeMessage(email, code string) (*mail.Msg, error) {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.To(email); err != nil {
		return nil, auth.ErrInvalidEmail
	}
	message.Subject(code + " is your Dosekeep code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")

	values := map[string]any{"Code": code, "LifetimeMinutes": auth.CodeLifetime.Minutes()}
	return message, errors.Join(
		message.From(m.settings.From),
		message.SetBodyTextTemplate(textTemplate, values),
		message.AddAlternativeHTMLTemplate(htmlTemplate, values),
	)
}

func (m *Mailer) getClientOptions() []mail.Option {
	options := []mail.Option{mail.WithPort(int(m.settings.Port)), mail.WithTimeout(commandTimeout)}
	switch m.settings.TLS {
	case config.TLSNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	case config.TLSImplicit:
		options = append(options, mail.WithSSL())
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if m.settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.settings.Username),
			mail.WithPassword(m.settings.Password),
		)
	}
	return options
}
