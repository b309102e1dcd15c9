package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"dosekeep/server/internal/auth"
)

// UpdateSignInState implements auth.Store.
func (db *DB) UpdateSignInState(ctx context.Context, emailHash []byte, now time.Time, update func(*auth.SignInState) error) error {
	var updateErr error
	err := pgx.BeginFunc(ctx, db.pool, func(tx pgx.Tx) error {
		var state auth.SignInState
		// The upsert locks the row, whether or not it existed.
		err := tx.QueryRow(ctx, `
			INSERT INTO sign_in_states (email_hash, updated_at) VALUES ($1, $2)
			ON CONFLICT (email_hash) DO UPDATE SET updated_at = excluded.updated_at
			RETURNING code_hash, code_expires_at, code_failure_count, send_times, failure_times`,
			emailHash, now,
		).Scan(&state.CodeHash, &state.CodeExpiresAt, &state.CodeFailureCount, &state.SendTimes, &state.FailureTimes)
		if err != nil {
			return err
		}

		updateErr = update(&state)

		_, err = tx.Exec(ctx, `
			UPDATE sign_in_states
			SET code_hash = $2, code_expires_at = $3, code_failure_count = $4, send_times = $5, failure_times = $6
			WHERE email_hash = $1`,
			emailHash, state.CodeHash, state.CodeExpiresAt, state.CodeFailureCount, state.SendTimes, state.FailureTimes)
		return err
	})
	if err != nil {
		return fmt.Errorf("update sign-in state: %w", err)
	}
	return updateErr
}

// DeleteSignInStates implements auth.Store.
func (db *DB) DeleteSignInStates(ctx context.Context, updatedBefore time.Time) error {
	if _, err := db.pool.Exec(ctx, `DELETE FROM sign_in_states WHERE updated_at < $1`, updatedBefore); err != nil {
		return fmt.Errorf("delete sign-in states: %w", err)
	}
	return nil
}
