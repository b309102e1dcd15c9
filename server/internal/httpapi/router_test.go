package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dosekeep/server/api"
	"dosekeep/server/internal/testsupport"
)

const allowedOrigin = "http://localhost:8081"

func enableCORS(f *fixture) {
	f.settings.CORSAllowedOrigins = []string{allowedOrigin}
}

func TestNameLookupReturnsRankedNames(t *testing.T) {
	t.Parallel()

	response := newFixture(t).Get("/drugs?q=+ADDERALL+")

	assert.JSONEq(t, `[{"name":"Adderall"},{"name":"Adderall XR"}]`, response.Body)
}

func TestNameLookupWithoutMatchesReturnsAnEmptyArray(t *testing.T) {
	t.Parallel()

	assert.JSONEq(t, `[]`, newFixture(t).Get("/drugs?q=qqqq").Body)
}

func TestMalformedRequestsGetJSONErrors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.SignIn(f.mail, email)
	oversizedBody := `{"email":"` + email + `","padding":"` + strings.Repeat("a", 8<<10) + `"}`

	for name, testCase := range map[string]struct {
		method, path, body string
		status             int
		code               api.ErrorCode
	}{
		"missing q":      {http.MethodGet, "/drugs", "", 400, api.ErrorCodeInvalidRequest},
		"blank q":        {http.MethodGet, "/drugs?q=+", "", 400, api.ErrorCodeInvalidRequest},
		"malformed JSON": {http.MethodPost, "/auth/request", "{", 400, api.ErrorCodeInvalidRequest},
		"numeric code":   {http.MethodPost, "/auth/verify", `{"code":123456}`, 400, api.ErrorCodeInvalidRequest},
		"oversized body": {http.MethodPost, "/auth/request", oversizedBody, 400, api.ErrorCodeInvalidRequest},
		"unknown path":   {http.MethodGet, "/unknown", "", 404, api.ErrorCodeNotFound},
		"wrong method":   {http.MethodPost, "/backup", "", 405, api.ErrorCodeMethodNotAllowed},
	} {
		t.Run(name, func(t *testing.T) {
			assertError(t, client.SendRequest(testCase.method, testCase.path, testCase.body, nil), testCase.status, testCase.code)
		})
	}
}

func TestPanicIsLoggedAndHiddenFromTheClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.router.Get("/drugs", func(http.ResponseWriter, *http.Request) { panic("handler defect") })

	response := f.Get("/drugs")

	assertError(t, response, http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.NotContains(t, response.Body, "handler defect")
	assert.Contains(t, f.stopAndReadLogs(), "handler defect")
}

func TestLogLineCarriesTheRequestID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Get("/backup")

	line := testsupport.DecodeJSON[map[string]any](t, f.stopAndReadLogs())
	assert.Subset(t, line, map[string]any{
		"request_id": response.Header.Get("X-Request-Id"),
		"route":      "/backup",
		"error_code": "unauthorized",
	})
}

func TestLogsHoldNoPersonalData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()
	f.RequestCode(testsupport.RejectedEmail)
	f.Get("/drugs?q=warfarin")
	f.Get("/warfarin")
	client.PutBackup(buildSnapshot(2, `{"warfarin":warfarin}`), nil)

	logs := f.stopAndReadLogs()

	assert.Contains(t, logs, "SMTP status 550")
	for _, secret := range []string{email, testsupport.RejectedEmail, client.Token, "warfarin", "original"} {
		assert.NotContains(t, logs, secret)
	}
	// Delimited, since timestamps and request ids contain digits too.
	assert.NotRegexp(t, `[" =]`+f.mail.GetLatestCode(t, email)+`[" ]`, logs)
}

func TestPreflightAllowsTheBackupHeaders(t *testing.T) {
	t.Parallel()

	response := newFixture(t, enableCORS).SendRequest(http.MethodOptions, "/backup", "", testsupport.Headers{
		"Origin":                         allowedOrigin,
		"Access-Control-Request-Method":  http.MethodPut,
		"Access-Control-Request-Headers": "authorization,content-encoding,content-type,if-match,if-none-match",
	})

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, allowedOrigin, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSExposesETagAndRetryAfterOnErrors(t *testing.T) {
	t.Parallel()

	response := newFixture(t, enableCORS).SendRequest(http.MethodGet, "/backup", "", testsupport.Headers{"Origin": allowedOrigin})

	exposedHeaders := strings.Split(strings.ToLower(response.Header.Get("Access-Control-Expose-Headers")), ", ")
	assert.Subset(t, exposedHeaders, []string{"etag", "retry-after"})
}

func TestUnlistedOriginIsNotAllowed(t *testing.T) {
	t.Parallel()

	for name, f := range map[string]*fixture{"by default": newFixture(t), "with a list": newFixture(t, enableCORS)} {
		response := f.SendRequest(http.MethodGet, "/healthz", "", testsupport.Headers{"Origin": "http://localhost:9999"})

		assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"), name)
	}
}
