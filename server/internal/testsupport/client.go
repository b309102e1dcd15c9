package testsupport

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/api"
)

// httpClient leaves Accept-Encoding and decompression to the test.
var httpClient = &http.Client{Transport: &http.Transport{DisableCompression: true}}

// Headers are the headers of a request.
type Headers map[string]string

// Response is a fully read HTTP response. Status is 0 if the request failed.
type Response struct {
	Status int
	Header http.Header
	Body   string
}

// Client calls the API, with Token if it is set.
type Client struct {
	TB      testing.TB
	BaseURL string
	Token   string
}

// SendRequest sends a request and reads the response. It may be called from any goroutine.
func (c Client) SendRequest(method, path, body string, headers Headers) Response {
	c.TB.Helper()
	var responseBody strings.Builder
	response := c.StreamRequest(method, path, strings.NewReader(body), headers, &responseBody)
	response.Body = responseBody.String()
	return response
}

// StreamRequest is SendRequest for bodies that should not be held in memory.
func (c Client) StreamRequest(method, path string, body io.Reader, headers Headers, responseBody io.Writer) Response {
	c.TB.Helper()
	request, err := http.NewRequestWithContext(c.TB.Context(), method, c.BaseURL+path, body)
	if !assert.NoError(c.TB, err) {
		return Response{}
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}

	response, err := httpClient.Do(request)
	if !assert.NoError(c.TB, err) {
		return Response{}
	}
	defer response.Body.Close()
	_, err = io.Copy(responseBody, response.Body)
	assert.NoError(c.TB, err)
	return Response{Status: response.StatusCode, Header: response.Header}
}

// RequestCode calls POST /auth/request.
func (c Client) RequestCode(email string) Response {
	return c.postJSON("/auth/request", api.CodeRequest{Email: email})
}

// VerifyCode calls POST /auth/verify.
func (c Client) VerifyCode(email, code string) Response {
	return c.postJSON("/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// PutBackup calls PUT /backup.
func (c Client) PutBackup(body string, headers Headers) Response {
	return c.SendRequest(http.MethodPut, "/backup", body, headers)
}

// Get sends a GET request without further headers.
func (c Client) Get(path string) Response {
	return c.SendRequest(http.MethodGet, path, "", nil)
}

// SignIn returns a client with a token, obtained with the code that mailServer receives.
func (c Client) SignIn(mailServer *MailServer, email string) Client {
	c.TB.Helper()
	require.Equal(c.TB, http.StatusNoContent, c.RequestCode(email).Status)
	response := c.VerifyCode(email, mailServer.GetLatestCode(c.TB, email))
	require.Equal(c.TB, http.StatusOK, response.Status, response.Body)
	c.Token = DecodeJSON[api.Session](c.TB, response.Body).Token
	return c
}

func (c Client) postJSON(path string, value any) Response {
	body, err := json.Marshal(value)
	assert.NoError(c.TB, err)
	return c.SendRequest(http.MethodPost, path, string(body), nil)
}

// DecodeJSON parses body as a T.
func DecodeJSON[T any](tb testing.TB, body string) T {
	tb.Helper()
	var value T
	require.NoError(tb, json.Unmarshal([]byte(body), &value), "body: %s", body)
	return value
}

// CompressText returns text in gzip.
func CompressText(tb testing.TB, text string) string {
	tb.Helper()
	var buffer bytes.Buffer
	compressor := gzip.NewWriter(&buffer)
	_, err := io.WriteString(compressor, text)
	require.NoError(tb, err)
	require.NoError(tb, compressor.Close())
	return buffer.String()
}

// CountStatuses calls send from requestCount goroutines at once, and counts each response status.
func CountStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
