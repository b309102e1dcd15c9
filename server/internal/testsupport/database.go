// Package testsupport provides the databases, loopback servers and API client that tests and
// benchmarks share. The server does not import it.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// CreateDatabase creates an empty database that is dropped after the test, and returns its URL.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	adminURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	name := "dosekeep_test_" + strings.ToLower(rand.Text())
	ExecuteSQL(tb, adminURL, "CREATE DATABASE "+name)
	tb.Cleanup(func() { ExecuteSQL(tb, adminURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(adminURL)
	require.NoError(tb, err)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// ProxyDatabase returns a proxy in front of databaseURL, and the URL that goes through it.
func ProxyDatabase(tb testing.TB, databaseURL string) (*Proxy, string) {
	tb.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(tb, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	proxy := StartProxy(tb, network, address)

	proxiedURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	query := proxiedURL.Query()
	query.Del("host")
	proxiedURL.Host, proxiedURL.RawQuery = proxy.Addr().String(), query.Encode()
	return proxy, proxiedURL.String()
}

// ExecuteSQL runs sql on a connection of its own.
func ExecuteSQL(tb testing.TB, databaseURL, sql string) {
	tb.Helper()
	connection := connectDatabase(tb, databaseURL)
	defer connection.Close(context.Background())
	_, err := connection.Exec(context.Background(), sql)
	require.NoError(tb, err)
}

// QueryValue returns the single value that sql selects.
func QueryValue[T any](tb testing.TB, databaseURL, sql string) T {
	tb.Helper()
	connection := connectDatabase(tb, databaseURL)
	defer connection.Close(context.Background())
	var value T
	require.NoError(tb, connection.QueryRow(context.Background(), sql).Scan(&value))
	return value
}

// connectDatabase does not use the test's context, which is canceled before cleanups run.
func connectDatabase(tb testing.TB, databaseURL string) *pgx.Conn {
	tb.Helper()
	connection, err := pgx.Connect(context.Background(), databaseURL)
	require.NoError(tb, err, "tests need PostgreSQL at TEST_DATABASE_URL")
	return connection
}
