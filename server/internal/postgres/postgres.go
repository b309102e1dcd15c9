// Package postgres implements the auth and backup stores on PostgreSQL, with one file per table.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"
)

const (
	connectTimeout = 5 * time.Second
	pingTimeout    = 2 * time.Second
)

// DB is a connection pool with the server's queries.
type DB struct {
	pool *pgxpool.Pool
	// transferSlots limits backup transfers to half of the pool, so that they cannot block sign-in.
	transferSlots *semaphore.Weighted
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's message quotes the URL, and its password redaction is best effort.
		return nil, errors.New("not a valid PostgreSQL connection string")
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = connectTimeout
	}
	// Releases the row locks of an instance that lost its network in the middle of a transaction.
	config.ConnConfig.RuntimeParams["idle_in_transaction_session_timeout"] = "60s"
	// A ping on every checkout discards the connections that a database restart has broken.
	config.ShouldPing = func(context.Context, pgxpool.ShouldPingParams) bool { return true }
	config.PingTimeout = pingTimeout

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create pool: %w", err)
	}
	if err := applyMigrations(pool); err != nil {
		pool.Close()
		return nil, err
	}
	return &DB{pool: pool, transferSlots: semaphore.NewWeighted(int64(max(config.MaxConns/2, 1)))}, nil
}

// Close waits for running queries and closes every connection.
func (db *DB) Close() {
	db.pool.Close()
}

// Ping checks that the database answers.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.Ping(ctx)
}

// IsUnavailable reports whether a query failed because the database was unreachable, restarting
// or overloaded, so that a retry can succeed.
func IsUnavailable(err error) bool {
	var connectErr *pgconn.ConnectError
	if errors.As(err, &connectErr) {
		return true
	}
	var serverErr *pgconn.PgError
	if errors.As(err, &serverErr) {
		return pgerrcode.IsConnectionException(serverErr.Code) ||
			pgerrcode.IsOperatorIntervention(serverErr.Code) ||
			pgerrcode.IsInsufficientResources(serverErr.Code)
	}
	var networkErr *net.OpError
	return errors.As(err, &networkErr) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}
