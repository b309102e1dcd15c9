package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dosekeep/server/internal/backup"
)

// transferTimeout bounds the wait for a transfer slot plus the transaction.
const transferTimeout = time.Minute

type rowQuerier interface {
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// ReplaceBackup implements backup.Store.
func (db *DB) ReplaceBackup(ctx context.Context, accountID uuid.UUID, metadata backup.Metadata, content io.Reader, check func(*backup.Metadata) error) error {
	return db.runTransfer(ctx, pgx.ReadCommitted, func(ctx context.Context, tx pgx.Tx) error {
		// The account row is the lock, since the backup row may not exist yet.
		if err := lockAccount(ctx, tx, accountID); err != nil {
			return err
		}
		current, err := selectMetadata(ctx, tx, accountID)
		switch {
		case err == nil:
			err = check(&current)
		case errors.Is(err, backup.ErrNotFound):
			err = check(nil)
		}
		if err != nil {
			return err
		}

		if _, err := tx.Exec(ctx, `DELETE FROM backups WHERE account_id = $1`, accountID); err != nil {
			return fmt.Errorf("delete backup: %w", err)
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO backups (account_id, etag, schema_version, created_at, size_bytes)
			VALUES ($1, $2, $3, $4, $5)`,
			accountID, metadata.ETag, metadata.SchemaVersion, metadata.CreatedAt, metadata.SizeBytes)
		if err != nil {
			return fmt.Errorf("insert backup: %w", err)
		}
		return insertChunks(ctx, tx, accountID, content)
	})
}

// CopyBackup implements backup.Store.
func (db *DB) CopyBackup(ctx context.Context, accountID uuid.UUID, destination io.Writer) (backup.Metadata, error) {
	var metadata backup.Metadata
	// Repeatable read keeps the metadata and the chunks consistent during a concurrent upload.
	err := db.runTransfer(ctx, pgx.RepeatableRead, func(ctx context.Context, tx pgx.Tx) (err error) {
		if metadata, err = selectMetadata(ctx, tx, accountID); err != nil {
			return err
		}
		return copyChunks(ctx, tx, accountID, destination)
	})
	return metadata, err
}

// GetBackupMetadata implements backup.Store.
func (db *DB) GetBackupMetadata(ctx context.Context, accountID uuid.UUID) (backup.Metadata, error) {
	return selectMetadata(ctx, db.pool, accountID)
}

// runTransfer runs transfer in a transaction once a transfer slot is free.
func (db *DB) runTransfer(ctx context.Context, isolation pgx.TxIsoLevel, transfer func(context.Context, pgx.Tx) error) error {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	if err := db.transferSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("acquire transfer slot: %w", err)
	}
	defer db.transferSlots.Release(1)

	return pgx.BeginTxFunc(ctx, db.pool, pgx.TxOptions{IsoLevel: isolation}, func(tx pgx.Tx) error {
		return transfer(ctx, tx)
	})
}

func selectMetadata(ctx context.Context, querier rowQuerier, accountID uuid.UUID) (backup.Metadata, error) {
	var metadata backup.Metadata
	err := querier.QueryRow(ctx,
		`SELECT etag, schema_version, created_at, size_bytes FROM backups WHERE account_id = $1`, accountID,
	).Scan(&metadata.ETag, &metadata.SchemaVersion, &metadata.CreatedAt, &metadata.SizeBytes)
	if errors.Is(err, pgx.ErrNoRows) {
		return backup.Metadata{}, backup.ErrNotFound
	}
	if err != nil {
		return backup.Metadata{}, fmt.Errorf("select backup: %w", err)
	}
	return metadata, nil
}
