package postgres

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dosekeep/server/internal/testsupport"
)

func TestInstancesCanMigrateAtTheSameTime(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.CreateDatabase(t)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			db, err := Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			defer db.Close()
			_, err = db.FindOrCreateAccount(t.Context(), "ada@example.com")
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 1, testsupport.QueryValue[int](t, databaseURL, "SELECT count(*) FROM accounts"))
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.CreateDatabase(t)
	db, err := Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer db.Close()
	migrator, err := newMigrator(db.pool)
	require.NoError(t, err)
	defer migrator.Close()

	require.NoError(t, migrator.Down())

	tables := testsupport.QueryValue[[]string](t, databaseURL,
		"SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'")
	assert.Equal(t, []string{"schema_migrations"}, tables)
}

func TestOpenDoesNotQuoteAnInvalidURL(t *testing.T) {
	t.Parallel()

	_, err := Open(t.Context(), "postgres://user:hunter2/x@127.0.0.1:port/db")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
