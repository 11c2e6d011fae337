package servertest

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"calendula"
	"calendula/dev/devdb"
	"calendula/internal/db"
)

// CreateDatabase returns the URL of a new, migrated database, which is dropped if the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	conn, err := devdb.Connect(t.Context())
	require.NoError(t, err)
	server := conn.Config()
	require.NoError(t, conn.Close(t.Context()))
	serverURL, err := url.Parse(devdb.GetServerURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: server.Host, Port: strconv.Itoa(int(server.Port)),
		User: server.User, Password: server.Password, Database: server.Database, Options: serverURL.RawQuery,
		// Without TestRole, pgtestdb would create a login role with a published password.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(calendula.Migrations, "*.sql", "migrations")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return db.Migrate(ctx, template.URL())
}
