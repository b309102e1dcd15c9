package httpapi_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dosekeep/server/internal/httpapi"
	"dosekeep/server/internal/testsupport"
)

// observedListener reports when it is closed, which is the first step of a shutdown.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	listener := observedListener{Listener: testsupport.Listen(t), closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startShutdown()
		<-listener.closed
		assert.NoError(t, r.Context().Err())
		_, _ = io.WriteString(w, "finished")
	})
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpapi.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	response := testsupport.Client{TB: t, BaseURL: "http://" + listener.Addr().String()}.Get("/")

	assert.Equal(t, "finished", response.Body)
	assert.NoError(t, <-serveErr)
}
