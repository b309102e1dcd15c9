package auth

import (
	"crypto/hmac"
	"slices"
	"time"
)

// CodeLifetime is how long a sign-in code stays valid.
const CodeLifetime = 10 * time.Minute

const maxFailuresPerCode = 5

var (
	sendLimit    = slidingLimit{maxCount: 5, window: time.Hour}
	failureLimit = slidingLimit{maxCount: 20, window: 24 * time.Hour}
)

// SignInState is the current code and the rate limit history of one email address.
type SignInState struct {
	CodeHash         []byte // nil when there is no code
	CodeExpiresAt    time.Time
	CodeFailureCount int
	SendTimes        []time.Time
	FailureTimes     []time.Time
}

// reserveSend counts an email that is about to be sent. An address that is over its failure
// limit gets none, since the code could not be used.
func (s *SignInState) reserveSend(now time.Time) error {
	retryAfter := max(sendLimit.getRetryAfter(s.SendTimes, now), failureLimit.getRetryAfter(s.FailureTimes, now))
	if retryAfter > 0 {
		return &RateLimitError{RetryAfter: retryAfter}
	}
	s.SendTimes = sendLimit.appendEvent(s.SendTimes, now)
	return nil
}

// releaseSend reverts the latest reservation.
func (s *SignInState) releaseSend() {
	s.SendTimes = s.SendTimes[:max(len(s.SendTimes)-1, 0)]
}

func (s *SignInState) setCode(codeHash []byte, now time.Time) {
	s.CodeHash = codeHash
	s.CodeExpiresAt = now.Add(CodeLifetime)
	s.CodeFailureCount = 0
}

// consumeCode clears the code if codeHash matches it, and counts a failure if not.
func (s *SignInState) consumeCode(codeHash []byte, now time.Time) error {
	if retryAfter := failureLimit.getRetryAfter(s.FailureTimes, now); retryAfter > 0 {
		return &RateLimitError{RetryAfter: retryAfter}
	}
	if s.CodeHash == nil || !now.Before(s.CodeExpiresAt) {
		return ErrExpiredCode
	}
	if s.CodeFailureCount >= maxFailuresPerCode {
		return ErrTooManyAttempts
	}
	if hmac.Equal(s.CodeHash, codeHash) {
		s.CodeHash = nil
		return nil
	}

	s.CodeFailureCount++
	s.FailureTimes = failureLimit.appendEvent(s.FailureTimes, now)
	if s.CodeFailureCount == maxFailuresPerCode {
		return ErrTooManyAttempts
	}
	return ErrWrongCode
}

// slidingLimit allows maxCount events in any window. Event times are ordered oldest first.
type slidingLimit struct {
	maxCount int
	window   time.Duration
}

// getRetryAfter returns the time until another event is allowed, or 0 if one is allowed now.
func (l slidingLimit) getRetryAfter(eventTimes []time.Time, now time.Time) time.Duration {
	if len(eventTimes) < l.maxCount {
		return 0
	}
	return max(eventTimes[len(eventTimes)-l.maxCount].Add(l.window).Sub(now), 0)
}

// appendEvent adds now to eventTimes and drops the events that have left the window.
func (l slidingLimit) appendEvent(eventTimes []time.Time, now time.Time) []time.Time {
	isExpired := func(eventTime time.Time) bool { return now.Sub(eventTime) >= l.window }
	return append(slices.DeleteFunc(eventTimes, isExpired), now)
}
