package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"dosekeep/server/internal/auth"
)

// publicPaths need no token. Every other path does, so that a new route is secured by default.
var publicPaths = map[string]bool{
	"/auth/request": true,
	"/auth/verify":  true,
	"/drugs":        true,
	"/healthz":      true,
}

type accountIDKey struct{}

func requireToken(service *auth.Service) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return handleErrors(func(w http.ResponseWriter, r *http.Request) error {
			if !publicPaths[r.URL.Path] {
				accountID, err := authenticateRequest(service, r)
				if err != nil {
					return err
				}
				r = r.WithContext(context.WithValue(r.Context(), accountIDKey{}, accountID))
			}
			next.ServeHTTP(w, r)
			return nil
		})
	}
}

func authenticateRequest(service *auth.Service, r *http.Request) (uuid.UUID, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return uuid.Nil, auth.ErrUnauthorized
	}
	// The context of a backup transfer has a much longer timeout.
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	return service.Authenticate(ctx, strings.TrimSpace(token))
}

// getAccountID panics on a public path.
func getAccountID(ctx context.Context) uuid.UUID {
	return ctx.Value(accountIDKey{}).(uuid.UUID)
}
