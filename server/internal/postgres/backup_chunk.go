package postgres

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

const chunkBytes = 256 << 10

func insertChunks(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, content io.Reader) error {
	var chunk bytes.Buffer
	for chunkIndex := 0; ; chunkIndex++ {
		chunk.Reset()
		if _, err := chunk.ReadFrom(io.LimitReader(content, chunkBytes)); err != nil {
			return fmt.Errorf("read backup chunk %d: %w", chunkIndex, err)
		}
		if chunk.Len() == 0 {
			return nil
		}
		_, err := tx.Exec(ctx, `INSERT INTO backup_chunks (account_id, chunk_index, content) VALUES ($1, $2, $3)`,
			accountID, chunkIndex, chunk.Bytes())
		if err != nil {
			return fmt.Errorf("insert backup chunk %d: %w", chunkIndex, err)
		}
	}
}

func copyChunks(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, destination io.Writer) error {
	rows, err := tx.Query(ctx, `SELECT content FROM backup_chunks WHERE account_id = $1 ORDER BY chunk_index`, accountID)
	if err != nil {
		return fmt.Errorf("select backup chunks: %w", err)
	}
	var chunk pgtype.DriverBytes
	_, err = pgx.ForEachRow(rows, []any{&chunk}, func() error {
		_, err := destination.Write(chunk)
		return err
	})
	if err != nil {
		return fmt.Errorf("copy backup chunks: %w", err)
	}
	return nil
}
