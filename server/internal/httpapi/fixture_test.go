package httpapi_test

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/api"
	"dosekeep/server/internal/auth"
	"dosekeep/server/internal/backup"
	"dosekeep/server/internal/config"
	"dosekeep/server/internal/drug"
	"dosekeep/server/internal/httpapi"
	"dosekeep/server/internal/postgres"
	"dosekeep/server/internal/smtp"
	"dosekeep/server/internal/testsupport"
)

const (
	email      = "ada@example.com"
	otherEmail = "grace@example.com"
)

var getDrugIndex = sync.OnceValue(func() *drug.Index { return drug.NewIndex(drug.ListNames()) })

// fixture is a server on its own database and mail server. The embedded client has no token.
type fixture struct {
	testsupport.Client
	settings      config.HTTP
	stallTimeout  time.Duration
	databaseURL   string
	databaseProxy *testsupport.Proxy
	proxiedURL    string
	mail          *testsupport.MailServer
	logs          logBuffer
	clockSeconds  atomic.Int64
	// Of the latest instance.
	server *httptest.Server
	router chi.Router
	auth   *auth.Service
}

func newFixture(t *testing.T, options ...func(*fixture)) *fixture {
	t.Helper()
	f := &fixture{
		Client:       testsupport.Client{TB: t},
		settings:     config.HTTP{SignInRequestsPerHour: 1000, RequestsPerMinute: 1000},
		stallTimeout: time.Hour,
		databaseURL:  testsupport.CreateDatabase(t),
		mail:         testsupport.StartMailServer(t),
	}
	f.databaseProxy, f.proxiedURL = testsupport.ProxyDatabase(t, f.databaseURL)
	f.clockSeconds.Store(time.Date(2027, time.March, 1, 8, 0, 0, 0, time.UTC).Unix())
	for _, option := range options {
		option(f)
	}
	f.Client = f.startInstance()
	return f
}

// startInstance starts another server on the fixture's database, and returns a client of it.
func (f *fixture) startInstance() testsupport.Client {
	db, err := postgres.Open(f.TB.Context(), f.proxiedURL)
	require.NoError(f.TB, err)
	f.TB.Cleanup(db.Close)

	now := func() time.Time { return time.Unix(f.clockSeconds.Load(), 0) }
	f.auth = auth.NewService(db, smtp.NewMailer(f.mail.Settings), strings.Repeat("s", 32), now)
	f.router = httpapi.NewRouter(f.settings, httpapi.Dependencies{
		Auth:         f.auth,
		Backups:      backup.NewService(db),
		Drugs:        getDrugIndex(),
		DB:           db,
		Logger:       slog.New(slog.NewJSONHandler(&f.logs, nil)),
		StallTimeout: f.stallTimeout,
	})
	f.server = httptest.NewServer(f.router)
	f.TB.Cleanup(f.server.Close)
	return testsupport.Client{TB: f.TB, BaseURL: f.server.URL}
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.clockSeconds.Add(int64(duration.Seconds()))
}

// receiveCode requests a code for email and returns it.
func (f *fixture) receiveCode() string {
	f.TB.Helper()
	require.Equal(f.TB, http.StatusNoContent, f.RequestCode(email).Status)
	return f.mail.GetLatestCode(f.TB, email)
}

// signInWithBackup returns a signed-in client whose backup is originalSnapshot, and its ETag.
func (f *fixture) signInWithBackup() (testsupport.Client, string) {
	f.TB.Helper()
	client := f.SignIn(f.mail, email)
	response := client.PutBackup(originalSnapshot, nil)
	require.Equal(f.TB, http.StatusNoContent, response.Status, response.Body)
	return client, response.Header.Get("ETag")
}

func (f *fixture) countRows(table string) int {
	return testsupport.QueryValue[int](f.TB, f.databaseURL, "SELECT count(*) FROM "+table)
}

// stopAndReadLogs waits for running requests, since a request is logged after its response.
func (f *fixture) stopAndReadLogs() string {
	f.server.Close()
	return f.logs.String()
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

var (
	originalSnapshot    = buildSnapshot(2, `{"name":"original"}`)
	replacementSnapshot = buildSnapshot(2, `{"name":"replacement"}`)
)

func buildSnapshot(schemaVersion int, data string) string {
	return fmt.Sprintf(`{"schemaVersion":%d,"createdAt":"2027-03-01T09:30:00.250+01:00","data":%s}`, schemaVersion, data)
}

// buildRandomSnapshot returns a snapshot of at least sizeBytes that compresses to about 60%.
func buildRandomSnapshot(sizeBytes int) string {
	var values strings.Builder
	for values.Len() < sizeBytes {
		values.WriteString(`"` + rand.Text() + `",`)
	}
	return buildSnapshot(2, `{"values":[`+values.String()+`null]}`)
}

func assertError(t *testing.T, response testsupport.Response, status int, code api.ErrorCode) {
	t.Helper()
	assert.Equal(t, status, response.Status)
	assert.Equal(t, "application/json", response.Header.Get("Content-Type"))
	assert.Equal(t, code, testsupport.DecodeJSON[api.Error](t, response.Body).Code)
}
