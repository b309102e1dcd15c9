package testsupport

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback TCP connections, and can simulate an outage of its target.
type Proxy struct {
	net.Listener
	mutex       sync.Mutex
	isOffline   bool
	connections []net.Conn
}

// Listen returns a listener on a free loopback port, which is closed after the test.
func Listen(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = listener.Close() })
	return listener
}

// StartProxy forwards connections to address until the test ends.
func StartProxy(tb testing.TB, network, address string) *Proxy {
	tb.Helper()
	proxy := &Proxy{Listener: Listen(tb)}
	tb.Cleanup(proxy.StartOutage)
	go func() {
		for {
			client, err := proxy.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

// StartOutage closes every open connection, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isOffline = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isOffline = false
}

func (p *Proxy) forwardConnection(client net.Conn, network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isOffline {
		_ = client.Close()
		return
	}
	target, err := net.Dial(network, address)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
