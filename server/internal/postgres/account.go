package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dosekeep/server/internal/auth"
)

// FindOrCreateAccount implements auth.Store.
func (db *DB) FindOrCreateAccount(ctx context.Context, email string) (uuid.UUID, error) {
	var accountID uuid.UUID
	// The no-op update makes RETURNING yield the existing row.
	err := db.pool.QueryRow(ctx, `
		INSERT INTO accounts (id, email) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email
		RETURNING id`, uuid.New(), email).Scan(&accountID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert account: %w", err)
	}
	return accountID, nil
}

// HasAccount implements auth.Store.
func (db *DB) HasAccount(ctx context.Context, accountID uuid.UUID) (bool, error) {
	var exists bool
	err := db.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM accounts WHERE id = $1)`, accountID).Scan(&exists)
	if err != nil {
		return false, fmt.Errorf("select account: %w", err)
	}
	return exists, nil
}

// DeleteAccount implements auth.Store. The backup is deleted by cascade.
func (db *DB) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	if _, err := db.pool.Exec(ctx, `DELETE FROM accounts WHERE id = $1`, accountID); err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return nil
}

// lockAccount returns auth.ErrUnauthorized if the account was deleted after authentication.
func lockAccount(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) error {
	err := tx.QueryRow(ctx, `SELECT FROM accounts WHERE id = $1 FOR UPDATE`, accountID).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.ErrUnauthorized
	}
	if err != nil {
		return fmt.Errorf("lock account: %w", err)
	}
	return nil
}
