// Command server runs the Dosekeep API. It is configured by environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"dosekeep/server/internal/auth"
	"dosekeep/server/internal/backup"
	"dosekeep/server/internal/config"
	"dosekeep/server/internal/drug"
	"dosekeep/server/internal/httpapi"
	"dosekeep/server/internal/postgres"
	"dosekeep/server/internal/smtp"
)

const (
	cleanupInterval = time.Hour
	stallTimeout    = 30 * time.Second
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := postgres.Open(context.Background(), settings.DatabaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	defer db.Close()

	authService := auth.NewService(db, smtp.NewMailer(settings.SMTP), settings.JWTSecret, time.Now)
	router := httpapi.NewRouter(settings.HTTP, httpapi.Dependencies{
		Auth:         authService,
		Backups:      backup.NewService(db),
		Drugs:        drug.NewIndex(drug.ListNames()),
		DB:           db,
		Logger:       logger,
		StallTimeout: stallTimeout,
	})

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := net.Listen("tcp", settings.Addr)
	if err != nil {
		return fmt.Errorf("HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())

	go runCleanup(ctx, authService, logger)
	return httpapi.Serve(ctx, listener, router, logger)
}

// runCleanup deletes expired sign-in state at start-up and then periodically, until ctx is done.
func runCleanup(ctx context.Context, authService *auth.Service, logger *slog.Logger) {
	for {
		if err := authService.DeleteExpiredStates(ctx); err != nil && ctx.Err() == nil {
			logger.Error("sign-in state cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
		}
	}
}
