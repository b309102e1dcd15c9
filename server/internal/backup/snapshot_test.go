package backup

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const validSnapshot = `{"schemaVersion":1,"createdAt":"2027-03-01T08:00:00Z","data":{}}`

func editSnapshot(original, replacement string) string {
	return strings.Replace(validSnapshot, original, replacement, 1)
}

// streamSnapshot returns a valid snapshot of exactly sizeBytes, without holding it in memory.
func streamSnapshot(sizeBytes int) io.Reader {
	prefix, suffix := strings.TrimSuffix(validSnapshot, "}}")+`"values":[`, "0]}}"
	element := "0," + strings.Repeat(" ", 64<<10)
	paddingBytes := sizeBytes - len(prefix) - len(suffix)

	readers := []io.Reader{strings.NewReader(prefix + strings.Repeat(" ", paddingBytes%len(element)))}
	for range paddingBytes / len(element) {
		readers = append(readers, strings.NewReader(element))
	}
	return io.MultiReader(append(readers, strings.NewReader(suffix))...)
}

func TestParseSnapshotReadsMembersInAnyOrder(t *testing.T) {
	snapshot := ` {"data": {"schemaVersion": 9, "items": [{}]}, "createdAt": "2027-03-01T09:00:00+01:00", "schemaVersion": 3} `

	metadata, err := parseSnapshot(iotest.OneByteReader(strings.NewReader(snapshot)))

	require.NoError(t, err)
	createdAt := time.Date(2027, time.March, 1, 8, 0, 0, 0, time.UTC)
	assert.Equal(t, Metadata{SchemaVersion: 3, CreatedAt: createdAt, SizeBytes: int64(len(snapshot))}, metadata)
}

func TestParseSnapshotRejectsInvalidEnvelopes(t *testing.T) {
	for name, snapshot := range map[string]string{
		"array":                 `[]`,
		"missing member":        editSnapshot(`"schemaVersion":1,`, ``),
		"duplicate member":      editSnapshot(`{}`, `{},"data":{}`),
		"unknown member":        editSnapshot(`"data"`, `"other":1,"data"`),
		"version zero":          editSnapshot(`:1,`, `:0,`),
		"fractional version":    editSnapshot(`:1,`, `:1.5,`),
		"version as a string":   editSnapshot(`:1,`, `:"1",`),
		"version above 32 bits": editSnapshot(`:1,`, `:2147483648,`),
		"date without a time":   editSnapshot(`T08:00:00Z`, ``),
		"UTC year above 9999":   editSnapshot(`2027-03-01T08:00:00Z`, `9999-12-31T23:00:00-05:00`),
		"null data":             editSnapshot(`{}`, `null`),
		"array data":            editSnapshot(`{}`, `[]`),
		"malformed data":        editSnapshot(`{}`, `{"a":[1,]}`),
		"deep nesting":          editSnapshot(`{}`, `{"a":`+strings.Repeat("[", 40)+strings.Repeat("]", 40)+`}`),
		"second value":          validSnapshot + `{}`,
	} {
		_, err := parseSnapshot(strings.NewReader(snapshot))

		assert.ErrorIs(t, err, ErrInvalidSnapshot, name)
	}
}

func TestParseSnapshotRejectsEveryTruncation(t *testing.T) {
	for length := range len(validSnapshot) {
		_, err := parseSnapshot(strings.NewReader(validSnapshot[:length]))

		assert.ErrorIs(t, err, ErrInvalidSnapshot, "length %d", length)
	}
}

func TestParseSnapshotAcceptsTheMaximumSize(t *testing.T) {
	t.Parallel()

	metadata, err := parseSnapshot(streamSnapshot(MaxSizeBytes))

	require.NoError(t, err)
	assert.EqualValues(t, 128<<20, metadata.SizeBytes)
}

func TestParseSnapshotRejectsOneByteOverTheMaximumSize(t *testing.T) {
	t.Parallel()

	_, err := parseSnapshot(streamSnapshot(MaxSizeBytes + 1))

	assert.ErrorIs(t, err, ErrTooLarge)
}

func TestParseSnapshotReturnsAReadErrorThatFollowsCompleteJSON(t *testing.T) {
	readErr := errors.New("connection reset")

	_, err := parseSnapshot(io.MultiReader(strings.NewReader(validSnapshot), iotest.ErrReader(readErr)))

	assert.Equal(t, readErr, err)
}
