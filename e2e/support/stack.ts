import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { dropDatabase, getDatabaseUrl, runSql } from './database';
import { BUILD } from './paths';
import { findFreePort, startServer, stopServer } from './processes';

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the dev server on a new database, with the built portal and the app's browser preview. */
export async function startStack() {
  const appServer = createServer(sirv(BUILD.app, { single: true, dev: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(appServer, 'listening');
  const appUrl = `http://localhost:${(appServer.address() as AddressInfo).port}`;
  const [apiPort, controlPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = `http://localhost:${apiPort}`;
  const controlUrl = `http://127.0.0.1:${controlPort}`;
  const databaseName = `calendula_e2e_${randomBytes(6).toString('hex')}`;

  const startApi = () =>
    startServer({
      binary: BUILD.devServer,
      args: ['-database', databaseName, '-control', `127.0.0.1:${controlPort}`],
      cwd: BUILD.directory,
      env: {
        LISTEN_ADDRESS: `127.0.0.1:${apiPort}`,
        PUBLIC_URL: apiUrl,
        ALLOWED_ORIGINS: appUrl,
        PORTAL_DIRECTORY: BUILD.portal,
      },
      url: apiUrl,
    });
  let api: ChildProcess = await startApi();

  return {
    apiUrl,
    appUrl,
    controlUrl,
    runSql: <Row extends object>(sql: string, values?: unknown[]) =>
      runSql<Row>(getDatabaseUrl(databaseName), sql, values),
    /** Calls a route of backend/dev/control.go: a GET, or a POST if there is a body. */
    async callControl<Result>(route: string, body?: object): Promise<Result> {
      const response = await fetch(
        controlUrl + route,
        body && { method: 'POST', body: JSON.stringify(body) },
      );
      if (!response.ok)
        throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
      return (await response.json()) as Result;
    },
    async restartServer(signal?: NodeJS.Signals) {
      await stopServer(api, signal);
      api = await startApi();
    },
    async stop() {
      appServer.close().closeAllConnections();
      await stopServer(api, 'SIGKILL');
      await dropDatabase(databaseName);
      await rm(path.join(BUILD.directory, '.cache', databaseName), {
        recursive: true,
        force: true,
      });
    },
  };
}
