package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"dosekeep/server/api"
)

const requestIDHeader = "X-Request-Id"

// logEntry collects what handlers add to a request's log line.
type logEntry struct {
	errorCode api.ErrorCode
	cause     error
}

type logEntryKey struct{}

func getLogEntry(ctx context.Context) *logEntry {
	return ctx.Value(logEntryKey{}).(*logEntry)
}

// logRequests writes one line per request. It logs the matched route and never the URL, which
// can hold search text.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime, requestID, entry := time.Now(), uuid.NewString(), &logEntry{}
			w.Header().Set(requestIDHeader, requestID)
			response := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			// Deferred, so that an aborted response is logged too.
			defer func() {
				level := slog.LevelInfo
				if response.Status() >= http.StatusInternalServerError {
					level = slog.LevelError
				}
				attributes := []slog.Attr{
					slog.String("request_id", requestID),
					slog.String("method", r.Method),
					slog.String("route", findRoute(r)),
					slog.Int("status", response.Status()),
					slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
				}
				if entry.errorCode != "" {
					attributes = append(attributes, slog.String("error_code", string(entry.errorCode)))
				}
				if entry.cause != nil {
					attributes = append(attributes, slog.Any("error", entry.cause))
				}
				logger.LogAttrs(r.Context(), level, "request", attributes...)
			}()
			next.ServeHTTP(response, r.WithContext(context.WithValue(r.Context(), logEntryKey{}, entry)))
		})
	}
}

// findRoute also works for a request that middleware refused before routing.
func findRoute(r *http.Request) string {
	return chi.RouteContext(r.Context()).Routes.Find(chi.NewRouteContext(), r.Method, r.URL.Path)
}

// recoverPanics differs from chi's Recoverer in that it answers in JSON and logs through slog.
func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
