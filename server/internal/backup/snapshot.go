package backup

import (
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/go-json-experiment/json/jsontext"
)

// MaxSizeBytes is the largest snapshot accepted, before compression.
const MaxSizeBytes = 128 << 20

// The decoder buffers the current token and one member name per nesting level, so these two
// limits bound its memory.
const (
	maxTokenBytes = 1 << 20
	maxDepth      = 32
)

// snapshotParser validates a snapshot token by token.
type snapshotParser struct {
	input    *limitedInput
	decoder  *jsontext.Decoder
	metadata Metadata
}

// parseSnapshot reads source to its end and returns the snapshot's metadata, without an ETag.
// Its errors never quote the snapshot. An error from source is returned unchanged.
func parseSnapshot(source io.Reader) (Metadata, error) {
	input := &limitedInput{source: source}
	parser := snapshotParser{input: input, decoder: jsontext.NewDecoder(input,
		// Detecting duplicates would keep every member name of an object in memory.
		jsontext.AllowDuplicateNames(true),
		// JSON.stringify emits a lone surrogate for text that was cut inside an emoji.
		jsontext.AllowInvalidUTF8(true),
	)}

	err := parser.parseEnvelope()
	if input.err != nil {
		return Metadata{}, input.err
	}
	if err != nil {
		return Metadata{}, fmt.Errorf("%w: %w", ErrInvalidSnapshot, err)
	}
	parser.metadata.SizeBytes = input.totalBytes
	return parser.metadata, nil
}

func (p *snapshotParser) parseEnvelope() error {
	if token, err := p.readToken(); err != nil || token.Kind() != '{' {
		return errors.New("top-level value must be a JSON object")
	}
	remainingMembers := map[string]func(jsontext.Token) error{
		"schemaVersion": p.parseSchemaVersion,
		"createdAt":     p.parseCreatedAt,
		"data":          p.skipData,
	}
	errMembers := errors.New("members must be exactly schemaVersion, createdAt and data")

	for len(remainingMembers) > 0 {
		nameToken, err := p.readToken()
		if err != nil {
			return err
		}
		name := nameToken.String()
		parseMember, isExpected := remainingMembers[name]
		if !isExpected {
			return errMembers
		}
		delete(remainingMembers, name)

		valueToken, err := p.readToken()
		if err != nil {
			return err
		}
		if err := parseMember(valueToken); err != nil {
			return err
		}
	}

	if token, err := p.readToken(); err != nil || token.Kind() != '}' {
		return errMembers
	}
	if _, err := p.decoder.ReadToken(); !errors.Is(err, io.EOF) {
		return errors.New("input continues after the top-level object")
	}
	return nil
}

func (p *snapshotParser) parseSchemaVersion(token jsontext.Token) error {
	version, err := strconv.ParseInt(token.String(), 10, 32)
	if token.Kind() != '0' || err != nil || version < 1 {
		return errors.New("schemaVersion must be a 32-bit integer of at least 1")
	}
	p.metadata.SchemaVersion = int(version)
	return nil
}

func (p *snapshotParser) parseCreatedAt(token jsontext.Token) error {
	createdAt, err := time.Parse(time.RFC3339, token.String())
	// An offset can move the UTC year outside the four digits that RFC 3339 can express.
	if year := createdAt.UTC().Year(); err != nil || year < 1 || year > 9999 {
		return errors.New("createdAt must be an RFC 3339 timestamp")
	}
	p.metadata.CreatedAt = createdAt.UTC()
	return nil
}

func (p *snapshotParser) skipData(token jsontext.Token) error {
	if token.Kind() != '{' {
		return errors.New("data must be an object")
	}
	for p.decoder.StackDepth() > 1 {
		if p.decoder.StackDepth() > maxDepth {
			return fmt.Errorf("nesting exceeds %d levels", maxDepth)
		}
		if _, err := p.readToken(); err != nil {
			return err
		}
	}
	return nil
}

// readToken replaces the decoder's error, which quotes the input, with one that does not.
func (p *snapshotParser) readToken() (jsontext.Token, error) {
	p.input.tokenBytes = 0
	token, err := p.decoder.ReadToken()
	if err != nil {
		return token, fmt.Errorf("malformed JSON after byte %d", p.decoder.InputOffset())
	}
	return token, nil
}

// limitedInput enforces the size limits, and keeps the first error that is not a syntax error.
type limitedInput struct {
	source     io.Reader
	totalBytes int64
	tokenBytes int
	err        error
}

func (l *limitedInput) Read(buffer []byte) (int, error) {
	if l.err != nil {
		return 0, l.err
	}
	byteCount, err := l.source.Read(buffer)
	l.totalBytes += int64(byteCount)
	l.tokenBytes += byteCount
	switch {
	case l.totalBytes > MaxSizeBytes:
		l.err = ErrTooLarge
	case l.tokenBytes > maxTokenBytes:
		l.err = fmt.Errorf("%w: a single JSON token exceeds %d bytes", ErrTooLarge, maxTokenBytes)
	case err != nil && !errors.Is(err, io.EOF):
		l.err = err
	default:
		return byteCount, err
	}
	return 0, l.err
}
