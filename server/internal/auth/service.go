// Package auth implements sign-in by emailed code, bearer tokens and account deletion.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
)

// afterSendTimeout bounds the state update that follows an attempt to send.
const afterSendTimeout = 5 * time.Second

// Store persists accounts and sign-in state.
type Store interface {
	// UpdateSignInState calls update with exclusive access to the address's state, across all
	// instances. It saves the state even if update returns an error, and then returns that error.
	UpdateSignInState(ctx context.Context, emailHash []byte, now time.Time, update func(*SignInState) error) error
	DeleteSignInStates(ctx context.Context, updatedBefore time.Time) error
	FindOrCreateAccount(ctx context.Context, email string) (uuid.UUID, error)
	HasAccount(ctx context.Context, accountID uuid.UUID) (bool, error)
	DeleteAccount(ctx context.Context, accountID uuid.UUID) error
}

// Mailer delivers sign-in codes, within a timeout of its own. Its errors are logged, so they
// contain neither email nor code.
type Mailer interface {
	SendCode(ctx context.Context, email, code string) error
}

// Session is the result of a successful sign-in.
type Session struct {
	Token     string
	AccountID uuid.UUID
}

// Service holds the sign-in use cases.
type Service struct {
	store  Store
	mailer Mailer
	secret []byte
	now    func() time.Time
}

// NewService returns a Service that signs tokens and keys its hashes with secret.
func NewService(store Store, mailer Mailer, secret string, now func() time.Time) *Service {
	return &Service{store: store, mailer: mailer, secret: []byte(secret), now: now}
}

// RequestCode emails a new code, which replaces the earlier one only once it is sent.
func (s *Service) RequestCode(ctx context.Context, emailInput string) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	err = s.updateState(ctx, email, func(state *SignInState) error { return state.reserveSend(s.now()) })
	if err != nil {
		return err
	}

	// A client that disconnects now must not leave a delivered email unusable or uncounted.
	ctx = context.WithoutCancel(ctx)
	sendErr := s.sendCode(ctx, email, code)
	ctx, cancel := context.WithTimeout(ctx, afterSendTimeout)
	defer cancel()
	updateErr := s.updateState(ctx, email, func(state *SignInState) error {
		if sendErr != nil {
			state.releaseSend()
		} else {
			state.setCode(s.hashCode(email, code), s.now())
		}
		return nil
	})
	return errors.Join(sendErr, updateErr)
}

// VerifyCode consumes the address's code, creates its account if needed, and issues a token.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput string) (Session, error) {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return Session{}, err
	}
	code, err := normalizeCode(codeInput)
	if err != nil {
		return Session{}, err
	}
	err = s.updateState(ctx, email, func(state *SignInState) error {
		return state.consumeCode(s.hashCode(email, code), s.now())
	})
	if err != nil {
		return Session{}, err
	}

	accountID, err := s.store.FindOrCreateAccount(ctx, email)
	if err != nil {
		return Session{}, err
	}
	token, err := issueToken(s.secret, accountID, s.now())
	return Session{Token: token, AccountID: accountID}, err
}

// Authenticate returns the account of a valid token, provided that the account still exists.
func (s *Service) Authenticate(ctx context.Context, token string) (uuid.UUID, error) {
	accountID, err := parseToken(s.secret, token, s.now())
	if err != nil {
		return uuid.Nil, err
	}
	exists, err := s.store.HasAccount(ctx, accountID)
	if err != nil {
		return uuid.Nil, err
	}
	if !exists {
		return uuid.Nil, ErrUnauthorized
	}
	return accountID, nil
}

// DeleteAccount deletes the account and its backup.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	return s.store.DeleteAccount(ctx, accountID)
}

// DeleteExpiredStates deletes the sign-in states that no code or rate limit depends on.
func (s *Service) DeleteExpiredStates(ctx context.Context) error {
	return s.store.DeleteSignInStates(ctx, s.now().Add(-failureLimit.window))
}

func (s *Service) sendCode(ctx context.Context, email, code string) error {
	if err := s.mailer.SendCode(ctx, email, code); err != nil {
		return fmt.Errorf("%w: %w", ErrMailUnavailable, err)
	}
	return nil
}

func (s *Service) updateState(ctx context.Context, email string, update func(*SignInState) error) error {
	return s.store.UpdateSignInState(ctx, s.hashMessage("email:"+email), s.now(), update)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.hashMessage("code:" + code + ":" + email)
}

// hashMessage shares its key with the tokens. Every message contains a colon, which the signed
// part of a JWT cannot, so no hash is also a valid signature.
func (s *Service) hashMessage(message string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
