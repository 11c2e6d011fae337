package db_test

import (
	"context"
	"crypto/rand"
	_ "embed"
	"net/url"
	"strings"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula"
	"calendula/dev/devdb"
	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
)

//go:embed testdata/rows_at_0010.sql
var rowsAt0010 string

// createDatabaseAt0010 returns the URL of a database at migration 0010 that holds rowsAt0010.
func createDatabaseAt0010(t *testing.T) (string, *pgxpool.Pool) {
	name := "calendula_test_" + strings.ToLower(rand.Text())
	databaseURL, err := devdb.Create(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.Background(), name)) })

	files, err := iofs.New(calendula.Migrations, "migrations")
	require.NoError(t, err)
	migrateURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	migrateURL.Scheme = "pgx5"
	migrator, err := migrate.NewWithSourceInstance("iofs", files, migrateURL.String())
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Migrate(10))

	pool, err := db.Connect(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	_, err = pool.Exec(t.Context(), rowsAt0010)
	require.NoError(t, err)
	return databaseURL, pool
}

// readRecords returns each table's rows as JSON, without the columns added since migration 0010.
func readRecords(t *testing.T, pool *pgxpool.Pool) map[string]string {
	records := map[string]string{}
	addedColumns := map[string][]string{"participant": {}, "entry": {}, "entry_revision": {}, "alert": {"site_id"}, "audit_event": {}}
	for table, columns := range addedColumns {
		var rows string
		query := "SELECT jsonb_agg(to_jsonb(stored) - $1::text[] ORDER BY id)::text FROM " + table + " stored"
		require.NoError(t, pool.QueryRow(t.Context(), query, columns).Scan(&rows))
		records[table] = rows
	}
	return records
}

func TestMigrateKeepsRecordsStoredAt0010(t *testing.T) {
	t.Parallel()
	databaseURL, pool := createDatabaseAt0010(t)
	expected := readRecords(t, pool)

	require.NoError(t, db.Migrate(t.Context(), databaseURL))

	assert.Equal(t, expected, readRecords(t, pool))
}

// startMigratedFrom0010 serves rowsAt0010 after migrating them, and returns their participant.
func startMigratedFrom0010(t *testing.T) (*servertest.Server, fixture.Person) {
	databaseURL, pool := createDatabaseAt0010(t)
	person := fixture.Person{Role: api.RolePatient}
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT account_id, site_id FROM participant").Scan(&person.AccountID, &person.SiteID))
	require.NoError(t, catalogue.InsertStarter(t.Context(), db.New(pool), person.SiteID))
	require.NoError(t, db.Migrate(t.Context(), databaseURL))
	return servertest.StartEmpty(t, map[string]string{"DATABASE_URL": databaseURL}), person
}

func TestAlertStoredAt0010StaysInInbox(t *testing.T) {
	t.Parallel()
	s, person := startMigratedFrom0010(t)

	page := servertest.Decode[api.AlertPage](s.CreateStaff(person.SiteID, api.RoleCoordinator).Get("/alerts"))

	assert.Len(t, page.Items, 1)
}

func TestDatabaseMigratedFrom0010AcceptsSave(t *testing.T) {
	t.Parallel()
	s, person := startMigratedFrom0010(t)

	s.SignIn(person).Post("/entries", fixture.BuildEntry(s.Now())).RequireSuccess()

	assert.Equal(t, 3, s.CountRows("entry"))
	assert.Equal(t, 1, s.CountRows("participant WHERE latest_entry_date = '2027-01-12'"))
}
