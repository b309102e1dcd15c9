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

func TestAccountIsCreatedOnVerification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()
	require.Zero(t, f.countRows("accounts"))

	response := f.VerifyCode(email, code)

	storedID := testsupport.QueryValue[string](t, f.databaseURL, "SELECT id::text FROM accounts")
	assert.Equal(t, storedID, testsupport.DecodeJSON[api.Session](t, response.Body).UserId.String())
}

func TestSecondSignInReachesTheSameBackup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.signInWithBackup()

	assert.Equal(t, originalSnapshot, f.SignIn(f.mail, email).Get("/backup").Body)
}

func TestSignInIgnoresCaseAndStraySpaces(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.RequestCode(" Ada@Example.COM ")
	code := f.mail.GetLatestCode(t, email)

	response := f.VerifyCode("ADA@example.com\n", " "+code[:3]+" "+code[3:]+" ")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestInvalidEmailIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assertError(t, f.RequestCode("ada"), http.StatusBadRequest, api.ErrorCodeInvalidEmail)
	assertError(t, f.VerifyCode("ada", "123456"), http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instances := []testsupport.Client{f.Client, f.startInstance()}
	code := f.receiveCode()

	counts := testsupport.CountStatuses(10, func(index int) testsupport.Response {
		return instances[index%2].VerifyCode(email, code)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, counts)
}

func TestUsedCodeReadsAsExpired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()
	f.VerifyCode(email, code)

	assertError(t, f.VerifyCode(email, code), http.StatusBadRequest, api.ErrorCodeExpiredCode)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assertError(t, f.VerifyCode(otherEmail, f.receiveCode()), http.StatusBadRequest, api.ErrorCodeExpiredCode)
}

func TestCodeIsValidUntilTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()
	f.advanceClock(10*time.Minute - time.Second)

	assert.Equal(t, http.StatusOK, f.VerifyCode(email, code).Status)
}

func TestCodeExpiresAtTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()
	f.advanceClock(10 * time.Minute)

	assertError(t, f.VerifyCode(email, code), http.StatusBadRequest, api.ErrorCodeExpiredCode)
}

func TestNewCodeReplacesTheEarlierCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierCode := f.receiveCode()
	laterCode := f.receiveCode()

	assertError(t, f.VerifyCode(email, earlierCode), http.StatusBadRequest, api.ErrorCodeWrongCode)
	assert.Equal(t, http.StatusOK, f.VerifyCode(email, laterCode).Status)
}

func TestSignInStateHoldsNeitherEmailNorCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()

	stored := testsupport.QueryValue[string](t, f.databaseURL,
		"SELECT encode(email_hash || code_hash, 'escape') FROM sign_in_states")

	assert.NotContains(t, stored, email)
	assert.NotContains(t, stored, code)
}

func TestTokenExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()

	f.advanceClock(179 * 24 * time.Hour)
	assert.Equal(t, http.StatusOK, client.Get("/backup").Status)
	f.advanceClock(24 * time.Hour)
	assertError(t, client.Get("/backup"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeleteAccountRemovesItsData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()

	require.Equal(t, http.StatusNoContent, client.SendRequest(http.MethodDelete, "/account", "", nil).Status)

	for _, table := range []string{"accounts", "backups", "backup_chunks"} {
		assert.Zero(t, f.countRows(table), table)
	}
}

func TestDeletedAccountsTokenStaysInvalidAfterANewSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.SignIn(f.mail, email)
	client.SendRequest(http.MethodDelete, "/account", "", nil)
	f.signInWithBackup()

	assertError(t, client.Get("/backup"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
