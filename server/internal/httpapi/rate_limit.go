package httpapi

import (
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"dosekeep/server/internal/auth"
	"dosekeep/server/internal/config"
)

// resolveClientIP reads X-Forwarded-For only from trustedProxies.
func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

// limitRateByIP counts sign-in requests and other requests separately, in this instance's memory.
func limitRateByIP(settings config.HTTP) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		signInHandler := newIPLimiter(settings.SignInRequestsPerHour, time.Hour)(next)
		otherHandler := newIPLimiter(settings.RequestsPerMinute, time.Minute)(next)
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			switch {
			case r.URL.Path == "/healthz":
				next.ServeHTTP(w, r)
			case strings.HasPrefix(r.URL.Path, "/auth/"):
				signInHandler.ServeHTTP(w, r)
			default:
				otherHandler.ServeHTTP(w, r)
			}
		})
	}
}

func newIPLimiter(requestLimit int, window time.Duration) func(http.Handler) http.Handler {
	getKey := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
	}
	return httprate.LimitBy(requestLimit, window, getKey,
		httprate.WithResponseHeaders(httprate.ResponseHeaders{}),
		httprate.WithLimitHandler(respondWithError(&auth.RateLimitError{RetryAfter: window})),
	)
}
