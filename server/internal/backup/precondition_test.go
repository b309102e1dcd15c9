package backup

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCheckReplacement(t *testing.T) {
	stored := &Metadata{ETag: `"a"`, SchemaVersion: 2}

	for name, testCase := range map[string]struct {
		current       *Metadata
		schemaVersion int
		precondition  Precondition
		expectedErr   error
	}{
		"unconditional":                {stored, 2, Precondition{}, nil},
		"newer schema":                 {stored, 3, Precondition{}, nil},
		"older schema":                 {stored, 1, Precondition{}, ErrOlderSchema},
		"If-Match in a list":           {stored, 2, Precondition{IfMatch: `"b", "a"`}, nil},
		"If-Match weakened by a proxy": {stored, 2, Precondition{IfMatch: `W/"a"`}, nil},
		"If-Match any":                 {stored, 2, Precondition{IfMatch: "*"}, nil},
		"If-Match stale":               {stored, 2, Precondition{IfMatch: `"b"`}, ErrPreconditionFailed},
		"If-Match stale, older schema": {stored, 1, Precondition{IfMatch: `"b"`}, ErrPreconditionFailed},
		"If-Match without a backup":    {nil, 2, Precondition{IfMatch: `"a"`}, ErrPreconditionFailed},
		"If-None-Match with a backup":  {stored, 2, Precondition{IfNoneMatch: "*"}, ErrPreconditionFailed},
		"If-None-Match with no backup": {nil, 2, Precondition{IfNoneMatch: "*"}, nil},
	} {
		err := checkReplacement(testCase.current, Metadata{SchemaVersion: testCase.schemaVersion}, testCase.precondition)

		assert.ErrorIs(t, err, testCase.expectedErr, name)
	}
}
