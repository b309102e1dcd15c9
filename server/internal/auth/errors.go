package auth

import (
	"errors"
	"time"
)

// Failures that clients can tell apart.
var (
	ErrInvalidEmail    = errors.New("email is not a valid address")
	ErrWrongCode       = errors.New("code does not match")
	ErrExpiredCode     = errors.New("code is expired, used or was never requested")
	ErrTooManyAttempts = errors.New("code was invalidated by too many failed attempts")
	ErrRateLimited     = errors.New("rate limit exceeded")
	ErrMailUnavailable = errors.New("email could not be sent")
	ErrUnauthorized    = errors.New("bearer token is missing, invalid or expired")
)

// RateLimitError is ErrRateLimited with the time until the limit clears.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string { return ErrRateLimited.Error() }

func (e *RateLimitError) Unwrap() error { return ErrRateLimited }
