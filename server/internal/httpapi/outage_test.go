package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/api"
	"dosekeep/server/internal/testsupport"
)

// waitUntil polls isDone. The deadline only keeps a broken test from hanging.
func waitUntil(t *testing.T, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(time.Minute); !isDone(); time.Sleep(10 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "condition was not met before the deadline")
	}
}

func TestDatabaseOutageAnswers503(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()

	f.databaseProxy.StartOutage()

	for _, response := range []testsupport.Response{
		f.Get("/healthz"),
		f.RequestCode(email),
		f.VerifyCode(email, "123456"),
		client.Get("/backup"),
		client.PutBackup(replacementSnapshot, nil),
	} {
		assertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable)
	}
}

func TestNameLookupWorksDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.databaseProxy.StartOutage()

	assert.Equal(t, http.StatusOK, f.Get("/drugs?q=zinc").Status)
}

func TestFirstRequestAfterADatabaseRestartSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()

	f.databaseProxy.StartOutage()
	f.databaseProxy.EndOutage()

	assert.Equal(t, originalSnapshot, client.Get("/backup").Body)
}

func TestDatabaseOutageDuringAWriteLeavesTheBackupIntact(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()
	// The trigger suspends the transaction after it has deleted the old backup.
	testsupport.ExecuteSQL(t, f.databaseURL, `
		CREATE FUNCTION suspend_insert() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(600); RETURN NEW; END';
		CREATE TRIGGER suspend_insert BEFORE INSERT ON backup_chunks FOR EACH ROW EXECUTE FUNCTION suspend_insert()`)
	responses := make(chan testsupport.Response, 1)
	go func() { responses <- client.PutBackup(replacementSnapshot, nil) }()
	waitUntil(t, func() bool {
		return f.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'") == 1
	})

	f.databaseProxy.StartOutage()
	assertError(t, <-responses, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable)
	f.databaseProxy.EndOutage()

	assert.Equal(t, originalSnapshot, client.Get("/backup").Body)
}

func TestMailOutageKeepsTheEarlierCodeValid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()

	f.mail.Proxy.StartOutage()

	assertError(t, f.RequestCode(email), http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
	assert.Equal(t, http.StatusOK, f.VerifyCode(email, code).Status)
}

func TestMailOutageDoesNotCountTowardsTheCodeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.mail.Proxy.StartOutage()
	for range 6 {
		require.Equal(t, http.StatusServiceUnavailable, f.RequestCode(email).Status)
	}

	f.mail.Proxy.EndOutage()

	assert.Equal(t, http.StatusOK, f.VerifyCode(email, f.receiveCode()).Status)
}
