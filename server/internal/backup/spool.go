package backup

import (
	"fmt"
	"io"
	"os"
)

// spool is a temporary file between a client and the database, so that neither memory nor a
// database connection is held while the client is slow.
type spool struct {
	*os.File
}

// createSpool returns a spool that holds what write wrote, positioned at its start.
func createSpool(write func(io.Writer) error) (io.ReadCloser, error) {
	file, err := os.CreateTemp("", "dosekeep-backup-")
	if err != nil {
		return nil, fmt.Errorf("create spool file: %w", err)
	}
	// Unlinked while open, so that a crash leaves no health data behind. Windows refuses this.
	_ = os.Remove(file.Name())

	err = write(file)
	if err == nil {
		_, err = file.Seek(0, io.SeekStart)
	}
	if err != nil {
		_ = spool{file}.Close()
		return nil, err
	}
	return spool{file}, nil
}

// Close also removes the file where createSpool could not.
func (s spool) Close() error {
	err := s.File.Close()
	_ = os.Remove(s.Name())
	return err
}
