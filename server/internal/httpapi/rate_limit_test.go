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

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// exhaustDailyFailures makes 20 wrong tries, 4 on each of 5 codes, and returns the last code.
func (f *fixture) exhaustDailyFailures() string {
	var code string
	for range 5 {
		code = f.receiveCode()
		for range 4 {
			require.Equal(f.TB, http.StatusBadRequest, f.VerifyCode(email, getWrongCode(code)).Status)
		}
	}
	return code
}

func TestFifthWrongTryEndsTheCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()
	for range 4 {
		assertError(t, f.VerifyCode(email, getWrongCode(code)), http.StatusBadRequest, api.ErrorCodeWrongCode)
	}

	assertError(t, f.VerifyCode(email, getWrongCode(code)), http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
	assertError(t, f.VerifyCode(email, code), http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestConcurrentWrongTriesAreAllCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	wrongCode := getWrongCode(f.receiveCode())

	counts := testsupport.CountStatuses(12, func(int) testsupport.Response { return f.VerifyCode(email, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 4, http.StatusTooManyRequests: 8}, counts)
}

func TestMalformedCodeUsesNoAttempt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode()
	for range 6 {
		assertError(t, f.VerifyCode(email, "123"), http.StatusBadRequest, api.ErrorCodeWrongCode)
	}

	assert.Equal(t, http.StatusOK, f.VerifyCode(email, code).Status)
}

func TestInstancesShareTheLimitOfFiveCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instances := []testsupport.Client{f.Client, f.startInstance()}

	counts := testsupport.CountStatuses(12, func(index int) testsupport.Response {
		return instances[index%2].RequestCode(email)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, counts)
	assert.Len(t, f.mail.ListMessages(email), 5)
}

func TestCodeLimitClearsAtRetryAfter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 5 {
		f.receiveCode()
		f.advanceClock(10 * time.Minute)
	}

	refusal := f.RequestCode(email)
	assertError(t, refusal, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "600", refusal.Header.Get("Retry-After"))
	f.advanceClock(600 * time.Second)
	assert.Equal(t, http.StatusNoContent, f.RequestCode(email).Status)
}

func TestTwentyWrongTriesBlockTheCorrectCodeOnEveryInstance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.exhaustDailyFailures()

	response := f.startInstance().VerifyCode(email, code)

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "86400", response.Header.Get("Retry-After"))
}

func TestTwentyWrongTriesBlockNewCodesForADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.exhaustDailyFailures()

	f.advanceClock(23 * time.Hour)
	assertError(t, f.RequestCode(email), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	f.advanceClock(time.Hour)
	assert.Equal(t, http.StatusOK, f.VerifyCode(email, f.receiveCode()).Status)
}

func TestCleanupDeletesOnlyStatesOlderThanADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.RequestCode(otherEmail)
	f.advanceClock(2 * time.Hour)
	f.exhaustDailyFailures()
	f.advanceClock(23 * time.Hour)

	require.NoError(t, f.auth.DeleteExpiredStates(t.Context()))

	assert.Equal(t, 1, f.countRows("sign_in_states"))
	assertError(t, f.RequestCode(email), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignInLimitPerIPLeavesOtherRoutesOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(f *fixture) { f.settings.SignInRequestsPerHour = 1 })
	f.receiveCode()

	refusal := f.RequestCode(otherEmail)

	assertError(t, refusal, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "3600", refusal.Header.Get("Retry-After"))
	assert.Equal(t, http.StatusOK, f.Get("/drugs?q=zinc").Status)
}

func TestHealthCheckIsNotRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(f *fixture) { f.settings.RequestsPerMinute = 1 })
	f.Get("/drugs?q=zinc")

	assert.Equal(t, http.StatusOK, f.Get("/healthz").Status)
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		trustedProxies []string
		expectedStatus int
	}{
		"no proxies":      {nil, http.StatusTooManyRequests},
		"untrusted peer":  {[]string{"198.51.100.0/24"}, http.StatusTooManyRequests},
		"trusted as peer": {[]string{"127.0.0.1/32"}, http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, func(f *fixture) {
				f.settings.RequestsPerMinute = 1
				f.settings.TrustedProxies = testCase.trustedProxies
			})
			f.SendRequest(http.MethodGet, "/drugs?q=zinc", "", testsupport.Headers{"X-Forwarded-For": "192.0.2.1"})

			response := f.SendRequest(http.MethodGet, "/drugs?q=zinc", "", testsupport.Headers{"X-Forwarded-For": "192.0.2.2"})

			assert.Equal(t, testCase.expectedStatus, response.Status)
		})
	}
}
