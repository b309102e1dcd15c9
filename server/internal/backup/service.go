// Package backup validates, stores and returns one snapshot per account, as streams.
package backup

import (
	"bufio"
	"compress/gzip"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
)

const spoolBufferBytes = 64 << 10

// Metadata describes a stored snapshot.
type Metadata struct {
	ETag          string // includes the quotes
	SchemaVersion int
	CreatedAt     time.Time
	SizeBytes     int64 // before compression
}

// Store persists backups. Content is a gzip stream. A missing backup is ErrNotFound.
type Store interface {
	// ReplaceBackup atomically replaces the backup unless check returns an error. Calls for one
	// account are serialized across all instances. check receives nil if there is no backup.
	ReplaceBackup(ctx context.Context, accountID uuid.UUID, metadata Metadata, content io.Reader, check func(current *Metadata) error) error
	// CopyBackup writes the content to destination and returns the metadata of the same upload.
	CopyBackup(ctx context.Context, accountID uuid.UUID, destination io.Writer) (Metadata, error)
	GetBackupMetadata(ctx context.Context, accountID uuid.UUID) (Metadata, error)
}

// Service holds the backup use cases.
type Service struct {
	store Store
}

// NewService returns a Service on store.
func NewService(store Store) *Service {
	return &Service{store: store}
}

// SaveSnapshot validates the JSON in source, makes it the account's backup and returns its ETag.
func (s *Service) SaveSnapshot(ctx context.Context, accountID uuid.UUID, source io.Reader, precondition Precondition) (string, error) {
	var metadata Metadata
	content, err := createSpool(func(file io.Writer) (err error) {
		metadata, err = compressSnapshot(file, source)
		return err
	})
	if err != nil {
		return "", err
	}
	defer content.Close()

	metadata.ETag = `"` + uuid.NewString() + `"`
	err = s.store.ReplaceBackup(ctx, accountID, metadata, content, func(current *Metadata) error {
		return checkReplacement(current, metadata, precondition)
	})
	if err != nil {
		return "", err
	}
	return metadata.ETag, nil
}

// OpenSnapshot returns the account's backup as a gzip stream, which the caller must close.
func (s *Service) OpenSnapshot(ctx context.Context, accountID uuid.UUID) (io.ReadCloser, Metadata, error) {
	var metadata Metadata
	content, err := createSpool(func(file io.Writer) (err error) {
		metadata, err = s.store.CopyBackup(ctx, accountID, file)
		return err
	})
	return content, metadata, err
}

// GetMetadata describes the account's backup.
func (s *Service) GetMetadata(ctx context.Context, accountID uuid.UUID) (Metadata, error) {
	return s.store.GetBackupMetadata(ctx, accountID)
}

// compressSnapshot validates source while writing it to destination in gzip.
func compressSnapshot(destination io.Writer, source io.Reader) (Metadata, error) {
	buffered := bufio.NewWriterSize(destination, spoolBufferBytes)
	compressor, err := gzip.NewWriterLevel(buffered, gzip.BestSpeed)
	if err != nil {
		return Metadata{}, fmt.Errorf("create gzip writer: %w", err)
	}
	metadata, err := parseSnapshot(io.TeeReader(source, compressor))
	if err != nil {
		return Metadata{}, err
	}
	if err := compressor.Close(); err != nil {
		return Metadata{}, err
	}
	return metadata, buffered.Flush()
}
