package httpapi_test

import (
	"compress/gzip"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/api"
	"dosekeep/server/internal/testsupport"
)

func TestBackupIsReturnedByteForByte(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.SignIn(f.mail, email)

	for name, snapshot := range map[string]string{
		"unusual text":   buildSnapshot(2, `{ "notes": "\u0000 \ud83d 5 µg'); DROP TABLE backups;--", "n": 1e999 }`),
		"several chunks": buildRandomSnapshot(1 << 20),
	} {
		upload := client.PutBackup(snapshot, nil)
		download := client.Get("/backup")

		assert.Equal(t, snapshot, download.Body, name)
		assert.Equal(t, upload.Header.Get("ETag"), download.Header.Get("ETag"), name)
	}
}

func TestMetadataDescribesTheBackup(t *testing.T) {
	t.Parallel()
	client, etag := newFixture(t).signInWithBackup()

	response := client.Get("/backup/metadata")

	expected := fmt.Sprintf(`{"schemaVersion":2,"createdAt":"2027-03-01T08:30:00.25Z","sizeBytes":%d}`, len(originalSnapshot))
	assert.JSONEq(t, expected, response.Body)
	assert.Equal(t, etag, response.Header.Get("ETag"))
}

func TestAccountSeesNoBackupOfAnotherAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.signInWithBackup()
	otherClient := f.SignIn(f.mail, otherEmail)

	assertError(t, otherClient.Get("/backup"), http.StatusNotFound, api.ErrorCodeNoBackup)
	assertError(t, otherClient.Get("/backup/metadata"), http.StatusNotFound, api.ErrorCodeNoBackup)
}

func TestGzipUploadIsDecoded(t *testing.T) {
	t.Parallel()
	client, _ := newFixture(t).signInWithBackup()

	client.PutBackup(testsupport.CompressText(t, replacementSnapshot), testsupport.Headers{"Content-Encoding": "gzip"})

	assert.Equal(t, replacementSnapshot, client.Get("/backup").Body)
}

func TestDownloadUsesGzipWhenAccepted(t *testing.T) {
	t.Parallel()
	client, _ := newFixture(t).signInWithBackup()

	response := client.SendRequest(http.MethodGet, "/backup", "", testsupport.Headers{"Accept-Encoding": "br, gzip;q=0.8"})

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	decompressor, err := gzip.NewReader(strings.NewReader(response.Body))
	require.NoError(t, err)
	body, err := io.ReadAll(decompressor)
	require.NoError(t, err)
	assert.Equal(t, originalSnapshot, string(body))
}

func TestDownloadIsPlainWhenGzipHasZeroQuality(t *testing.T) {
	t.Parallel()
	client, _ := newFixture(t).signInWithBackup()

	response := client.SendRequest(http.MethodGet, "/backup", "", testsupport.Headers{"Accept-Encoding": "gzip; q=0"})

	assert.Equal(t, originalSnapshot, response.Body)
}

func TestBackupResponsesAreNeverCached(t *testing.T) {
	t.Parallel()
	client, etag := newFixture(t).signInWithBackup()

	for _, path := range []string{"/backup", "/backup/metadata"} {
		response := client.SendRequest(http.MethodGet, path, "", testsupport.Headers{"If-None-Match": etag})

		assert.Equal(t, http.StatusOK, response.Status, path)
		assert.Equal(t, "no-store, no-transform", response.Header.Get("Cache-Control"), path)
	}
}

func TestUploadWithTheCurrentETagReplacesTheBackup(t *testing.T) {
	t.Parallel()
	client, etag := newFixture(t).signInWithBackup()

	response := client.PutBackup(replacementSnapshot, testsupport.Headers{"If-Match": etag})

	assert.NotEqual(t, etag, response.Header.Get("ETag"))
	assert.Equal(t, replacementSnapshot, client.Get("/backup").Body)
}

func TestRefusedUploadLeavesTheBackupIntact(t *testing.T) {
	t.Parallel()
	client, _ := newFixture(t).signInWithBackup()
	gzipHeaders := testsupport.Headers{"Content-Encoding": "gzip"}
	compressed := testsupport.CompressText(t, replacementSnapshot)
	oversizedToken := buildSnapshot(2, `{"notes":"`+strings.Repeat("a", 2<<20)+`"}`)

	for name, testCase := range map[string]struct {
		body    string
		headers testsupport.Headers
		status  int
		code    api.ErrorCode
	}{
		"stale If-Match":        {replacementSnapshot, testsupport.Headers{"If-Match": `"stale"`}, 412, api.ErrorCodePreconditionFailed},
		"If-None-Match":         {replacementSnapshot, testsupport.Headers{"If-None-Match": "*"}, 412, api.ErrorCodePreconditionFailed},
		"older schema":          {buildSnapshot(1, `{}`), nil, 409, api.ErrorCodeOlderSchema},
		"empty body":            {"", nil, 400, api.ErrorCodeInvalidSnapshot},
		"truncated JSON":        {replacementSnapshot[:80], nil, 400, api.ErrorCodeInvalidSnapshot},
		"JSON declared as gzip": {replacementSnapshot, gzipHeaders, 400, api.ErrorCodeInvalidSnapshot},
		"truncated gzip":        {compressed[:len(compressed)-4], gzipHeaders, 400, api.ErrorCodeInvalidSnapshot},
		"unknown encoding":      {compressed, testsupport.Headers{"Content-Encoding": "br"}, 400, api.ErrorCodeInvalidRequest},
		"too large once decoded": {
			testsupport.CompressText(t, oversizedToken), gzipHeaders, 413, api.ErrorCodeBackupTooLarge,
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertError(t, client.PutBackup(testCase.body, testCase.headers), testCase.status, testCase.code)
			assert.Equal(t, originalSnapshot, client.Get("/backup").Body)
		})
	}
}

func TestOneOfConcurrentConditionalUploadsWins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instances := []testsupport.Client{f.SignIn(f.mail, email), f.startInstance().SignIn(f.mail, email)}
	expectedCounts := map[int]int{http.StatusNoContent: 1, http.StatusPreconditionFailed: 7}
	uploadConcurrently := func(headers testsupport.Headers) map[int]int {
		return testsupport.CountStatuses(8, func(index int) testsupport.Response {
			return instances[index%2].PutBackup(replacementSnapshot, headers)
		})
	}

	assert.Equal(t, expectedCounts, uploadConcurrently(testsupport.Headers{"If-None-Match": "*"}))
	etag := instances[0].Get("/backup/metadata").Header.Get("ETag")
	assert.Equal(t, expectedCounts, uploadConcurrently(testsupport.Headers{"If-Match": etag}))
}

func TestConcurrentUploadsAndDownloadsNeverMixSnapshots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instances := []testsupport.Client{f.SignIn(f.mail, email), f.startInstance().SignIn(f.mail, email)}
	const uploadCount = 6
	snapshots, etags := make([]string, uploadCount), make([]string, uploadCount)
	downloads := make([]testsupport.Response, uploadCount)

	counts := testsupport.CountStatuses(uploadCount, func(index int) testsupport.Response {
		snapshots[index] = buildRandomSnapshot(600 << 10)
		response := instances[index%2].PutBackup(snapshots[index], nil)
		etags[index] = response.Header.Get("ETag")
		downloads[index] = instances[index%2].Get("/backup")
		return response
	})

	require.Equal(t, map[int]int{http.StatusNoContent: uploadCount}, counts)
	snapshotsByETag := map[string]string{}
	for index, etag := range etags {
		snapshotsByETag[etag] = snapshots[index]
	}
	for _, download := range downloads {
		require.Equal(t, http.StatusOK, download.Status)
		assert.Equal(t, snapshotsByETag[download.Header.Get("ETag")], download.Body)
	}
}
