package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/api"
	"dosekeep/server/internal/backup"
	"dosekeep/server/internal/testsupport"
)

// More than the connection pool's size, which useSmallPool sets.
const slowClientCount = 4

func useSmallPool(f *fixture) {
	separator := "?"
	if strings.Contains(f.proxiedURL, "?") {
		separator = "&"
	}
	f.proxiedURL += separator + "pool_max_conns=2"
}

// openBackupRequest sends the headers of a request to /backup, and then bodyPrefix.
func openBackupRequest(t *testing.T, client testsupport.Client, method string, contentLength int, bodyPrefix string) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(client.BaseURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "%s /backup HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n%s",
		method, client.Token, contentLength, bodyPrefix)
	require.NoError(t, err)
	return connection
}

// openPartialUpload sends replacementSnapshot without its final byte.
func openPartialUpload(t *testing.T, client testsupport.Client) net.Conn {
	t.Helper()
	return openBackupRequest(t, client, http.MethodPut, len(replacementSnapshot), strings.TrimSuffix(replacementSnapshot, "}"))
}

func readResponse(t *testing.T, connection net.Conn) testsupport.Response {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return testsupport.Response{Status: response.StatusCode, Header: response.Header, Body: string(body)}
}

func TestStalledUploadsBlockNoOtherRequest(t *testing.T) {
	t.Parallel()
	client, _ := newFixture(t, useSmallPool).signInWithBackup()
	for range slowClientCount {
		openPartialUpload(t, client)
	}

	assert.Equal(t, http.StatusNoContent, client.PutBackup(originalSnapshot, nil).Status)
	assert.Equal(t, originalSnapshot, client.Get("/backup").Body)
}

func TestStalledDownloadsBlockNoOtherRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useSmallPool)
	client := f.SignIn(f.mail, email)
	// Larger than the socket buffers, so that the server blocks on the write.
	require.Equal(t, http.StatusNoContent, client.PutBackup(buildRandomSnapshot(8<<20), nil).Status)
	for range slowClientCount {
		_, err := openBackupRequest(t, client, http.MethodGet, 0, "").Read(make([]byte, 1))
		require.NoError(t, err)
	}

	assert.Equal(t, http.StatusNoContent, client.PutBackup(replacementSnapshot, nil).Status)
}

func TestStalledUploadTimesOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(f *fixture) { f.stallTimeout = 50 * time.Millisecond })

	connection := openPartialUpload(t, f.SignIn(f.mail, email))

	assertError(t, readResponse(t, connection), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestDisconnectDuringAnUploadLeavesTheBackupIntact(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, _ := f.signInWithBackup()

	// The JSON is complete, but the body is shorter than its Content-Length.
	connection := openBackupRequest(t, client, http.MethodPut, len(replacementSnapshot)+1, replacementSnapshot)
	require.NoError(t, connection.Close())
	waitUntil(t, func() bool { return strings.Contains(f.logs.String(), `"status":400`) })

	assert.Equal(t, originalSnapshot, client.Get("/backup").Body)
}

func TestSchemaVersionIsComparedWhenTheUploadCompletes(t *testing.T) {
	t.Parallel()
	client, _ := newFixture(t).signInWithBackup()
	connection := openPartialUpload(t, client)
	require.Equal(t, http.StatusNoContent, client.PutBackup(buildSnapshot(3, `{}`), nil).Status)

	_, err := io.WriteString(connection, "}")
	require.NoError(t, err)

	assertError(t, readResponse(t, connection), http.StatusConflict, api.ErrorCodeOlderSchema)
}

func TestOversizedUploadIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	connection := openBackupRequest(t, f.SignIn(f.mail, email), http.MethodPut, backup.MaxSizeBytes+1, "")

	assertError(t, readResponse(t, connection), http.StatusRequestEntityTooLarge, api.ErrorCodeBackupTooLarge)
}

func TestInvalidUploadIsRefusedBeforeItsBodyEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	connection := openBackupRequest(t, f.SignIn(f.mail, email), http.MethodPut, 1000, `{"schemaVersion":0,`)

	assertError(t, readResponse(t, connection), http.StatusBadRequest, api.ErrorCodeInvalidSnapshot)
}

func TestClientThatSendsItsWholeBodyFirstStillReadsThe401(t *testing.T) {
	t.Parallel()
	body := strings.Repeat(" ", 32<<20)

	connection := openBackupRequest(t, newFixture(t).Client, http.MethodPut, len(body), body)

	assertError(t, readResponse(t, connection), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestClientThatSendsItsWholeBodyFirstStillReadsThe413(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const sizeMebibytes = 160
	mebibyte := make([]byte, 1<<20)

	connection := openBackupRequest(t, f.SignIn(f.mail, email), http.MethodPut, sizeMebibytes*len(mebibyte), "")
	for range sizeMebibytes {
		_, err := connection.Write(mebibyte)
		require.NoError(t, err)
	}

	assertError(t, readResponse(t, connection), http.StatusRequestEntityTooLarge, api.ErrorCodeBackupTooLarge)
}
