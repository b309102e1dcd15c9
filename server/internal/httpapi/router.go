// Package httpapi serves the operations of api/openapi.yaml.
package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"dosekeep/server/api"
	"dosekeep/server/internal/auth"
	"dosekeep/server/internal/backup"
	"dosekeep/server/internal/config"
	"dosekeep/server/internal/drug"
	"dosekeep/server/internal/postgres"
)

const backupPath = "/backup"

// Dependencies are what the handlers call.
type Dependencies struct {
	Auth    *auth.Service
	Backups *backup.Service
	Drugs   *drug.Index
	DB      *postgres.DB
	Logger  *slog.Logger
	// StallTimeout is how long a backup transfer may make no progress.
	StallTimeout time.Duration
}

// NewRouter returns every route behind the shared middleware.
func NewRouter(settings config.HTTP, dependencies Dependencies) chi.Router {
	router := chi.NewRouter()
	router.Use(
		logRequests(dependencies.Logger),
		recoverPanics,
		middleware.SetHeader("Cache-Control", "no-store, no-transform"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	// With an empty list, cors.Handler would allow every origin.
	if len(settings.CORSAllowedOrigins) > 0 {
		router.Use(allowOrigins(settings.CORSAllowedOrigins))
	}
	router.Use(
		limitRequests(dependencies.StallTimeout),
		resolveClientIP(settings.TrustedProxies),
		limitRateByIP(settings),
		requireToken(dependencies.Auth),
	)
	router.NotFound(respondWithError(errRouteNotFound))
	router.MethodNotAllowed(respondWithError(errMethodNotAllowed))

	operations := &handlers{dependencies}
	router.Put(backupPath, handleErrors(operations.putBackup))
	router.Get(backupPath, handleErrors(operations.getBackup))
	strictHandler := api.NewStrictHandlerWithOptions(operations, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: writeInvalidRequest})
	return router
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Content-Encoding", "If-Match", "If-None-Match"},
		ExposedHeaders: []string{"ETag", "Retry-After", requestIDHeader},
		MaxAge:         int(time.Hour.Seconds()),
	})
}
