import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns the URL of a database on the server at DATABASE_URL, or of that setting's own database. */
export function getDatabaseUrl(name?: string): string {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres?sslmode=disable',
  );
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (name) url.pathname = `/${name}`;
  return url.toString();
}

export async function runSql<Row extends object>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function dropDatabase(name: string) {
  await runSql(
    getDatabaseUrl(),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
  );
}
