package testsupport

import (
	"io"
	"net/netip"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"dosekeep/server/internal/config"
)

// RejectedEmail is the recipient that MailServer refuses, quoting it as real servers do.
const RejectedEmail = "unknown@example.com"

var subjectCodePattern = regexp.MustCompile(`Subject: (\d{6}) `)

// MailServer is an SMTP server without TLS that keeps what it receives.
type MailServer struct {
	// Settings reach the server through Proxy.
	Settings config.SMTP
	Proxy    *Proxy
	mutex    sync.Mutex
	messages map[string][]string
}

// StartMailServer serves SMTP on loopback until the test ends.
func StartMailServer(tb testing.TB) *MailServer {
	tb.Helper()
	listener := Listen(tb)
	proxy := StartProxy(tb, "tcp", listener.Addr().String())
	mailServer := &MailServer{Proxy: proxy, messages: map[string][]string{}, Settings: config.SMTP{
		Host: "127.0.0.1",
		Port: netip.MustParseAddrPort(proxy.Addr().String()).Port(),
		From: "Dosekeep <no-reply@example.com>",
		TLS:  config.TLSNone,
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailSession{server: mailServer}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	return mailServer
}

// ListMessages returns the raw messages sent to email, oldest first.
func (s *MailServer) ListMessages(email string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages[email])
}

// GetLatestCode returns the code in the subject of the latest message sent to email.
func (s *MailServer) GetLatestCode(tb testing.TB, email string) string {
	tb.Helper()
	messages := s.ListMessages(email)
	require.NotEmpty(tb, messages, "no message was sent to %s", email)
	match := subjectCodePattern.FindStringSubmatch(messages[len(messages)-1])
	require.NotNil(tb, match, "subject has no code")
	return match[1]
}

type mailSession struct {
	server    *MailServer
	recipient string
}

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedEmail {
		return &smtp.SMTPError{Code: 550, Message: recipient + " has no mailbox"}
	}
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages[s.recipient] = append(s.server.messages[s.recipient], string(message))
	return err
}

func (*mailSession) Mail(string, *smtp.MailOptions) error { return nil }

func (*mailSession) Reset() {}

func (*mailSession) Logout() error { return nil }
