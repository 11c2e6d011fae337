package servertest

import (
	"errors"
	"io"
	"net"
	"net/url"
	"os"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// DatabaseProxy forwards loopback connections to a test's PostgreSQL, and can cut or stall them.
type DatabaseProxy struct {
	// URL is the database's URL through the proxy.
	URL string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

// StartDatabaseProxy runs a proxy for databaseURL until the test ends.
func StartDatabaseProxy(t testing.TB, databaseURL string) *DatabaseProxy {
	t.Helper()
	target, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	proxyURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	proxyURL.Host = listener.Addr().String()
	proxy := &DatabaseProxy{URL: proxyURL.String()}
	t.Cleanup(func() { proxy.SetCut(true) })
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, net.JoinHostPort(target.Host, strconv.Itoa(int(target.Port))))
		}
	}()
	return proxy
}

// SetCut closes every connection and refuses new ones, or accepts them again.
func (p *DatabaseProxy) SetCut(isCut bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = isCut
	for _, conn := range p.connections {
		conn.Close()
	}
	p.connections = nil
}

// Stall stops forwarding on the open connections without closing them, as a failover does. New
// connections work.
func (p *DatabaseProxy) Stall() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, conn := range p.connections {
		// It fails only for a connection that has closed.
		_ = conn.SetDeadline(time.Now())
	}
}

func (p *DatabaseProxy) forward(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		client.Close()
		return
	}
	database, err := net.Dial("tcp", targetAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, database)
	go copyThenClose(database, client)
	go copyThenClose(client, database)
}

func copyThenClose(destination, source net.Conn) {
	// Stall causes the timeout. Any other result means that either side has closed.
	if _, err := io.Copy(destination, source); !errors.Is(err, os.ErrDeadlineExceeded) {
		destination.Close()
	}
}
