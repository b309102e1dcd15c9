package backup

import "errors"

// Failures that clients can tell apart.
var (
	ErrNotFound           = errors.New("account has no backup")
	ErrInvalidSnapshot    = errors.New("body is not a valid snapshot")
	ErrTooLarge           = errors.New("snapshot is too large")
	ErrPreconditionFailed = errors.New("stored backup does not satisfy If-Match or If-None-Match")
	ErrOlderSchema        = errors.New("schemaVersion is lower than that of the stored backup")
)
