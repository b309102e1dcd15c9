package httpapi

import (
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"

	"dosekeep/server/internal/backup"
)

func (h *handlers) putBackup(w http.ResponseWriter, r *http.Request) error {
	if r.ContentLength > backup.MaxSizeBytes {
		return backup.ErrTooLarge
	}
	body, err := decodeBody(r)
	if err != nil {
		return err
	}
	etag, err := h.Backups.SaveSnapshot(r.Context(), getAccountID(r.Context()), body, backup.Precondition{
		IfMatch:     strings.Join(r.Header.Values("If-Match"), ","),
		IfNoneMatch: strings.Join(r.Header.Values("If-None-Match"), ","),
	})
	if err != nil {
		return err
	}
	w.Header().Set("ETag", etag)
	w.WriteHeader(http.StatusNoContent)
	return nil
}

// getBackup ignores conditional request headers, so that no cache can turn a restore into a 304.
func (h *handlers) getBackup(w http.ResponseWriter, r *http.Request) error {
	content, metadata, err := h.Backups.OpenSnapshot(r.Context(), getAccountID(r.Context()))
	if err != nil {
		return err
	}
	defer content.Close()

	var body io.Reader = content
	if acceptsGzip(r.Header.Get("Accept-Encoding")) {
		w.Header().Set("Content-Encoding", "gzip")
	} else {
		if body, err = gzip.NewReader(content); err != nil {
			return fmt.Errorf("decompress stored backup: %w", err)
		}
		w.Header().Set("Content-Length", strconv.FormatInt(metadata.SizeBytes, 10))
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("ETag", metadata.ETag)
	w.Header().Add("Vary", "Accept-Encoding")

	destination := downloadWriter{response: w, ctx: r.Context(), stallTimeout: h.StallTimeout}
	//nolint:gosec // G110: the decoded size was limited when the backup was uploaded.
	if _, err := io.Copy(destination, body); err != nil {
		// The status is already sent. Aborting keeps a truncated body from looking complete.
		getLogEntry(r.Context()).cause = err
		panic(http.ErrAbortHandler)
	}
	return nil
}

func decodeBody(r *http.Request) (io.Reader, error) {
	switch strings.ToLower(r.Header.Get("Content-Encoding")) {
	case "", "identity":
		return r.Body, nil
	case "gzip":
		decompressor, err := gzip.NewReader(r.Body)
		if err != nil {
			return nil, classifyGzipError(err)
		}
		return gzipBody{decompressor}, nil
	default:
		return nil, fmt.Errorf("%w: Content-Encoding must be gzip or absent", errInvalidRequest)
	}
}

// gzipBody reports corrupt gzip data as an invalid snapshot.
type gzipBody struct {
	decompressor *gzip.Reader
}

func (b gzipBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.decompressor.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = classifyGzipError(err)
	}
	return byteCount, err
}

// classifyGzipError keeps the errors of the underlying uploadBody, which the decompressor passes on.
func classifyGzipError(err error) error {
	if errors.Is(err, errInvalidRequest) || errors.Is(err, backup.ErrTooLarge) {
		return err
	}
	return fmt.Errorf("%w: gzip data is corrupt or truncated", backup.ErrInvalidSnapshot)
}

func acceptsGzip(acceptEncoding string) bool {
	for item := range strings.SplitSeq(strings.ToLower(strings.ReplaceAll(acceptEncoding, " ", "")), ",") {
		if coding, weight, hasWeight := strings.Cut(item, ";q="); coding == "gzip" {
			quality, _ := strconv.ParseFloat(weight, 64)
			return !hasWeight || quality > 0
		}
	}
	return false
}
