import { execFile, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { dropDatabase, getDatabaseUrl, runSql } from './database';
import { BUILD } from './paths';
import { findFreePort, startServer, stopServer } from './processes';

const runProgram = promisify(execFile);

export type ProductionStack = Awaited<ReturnType<typeof startProductionStack>>;

/** Starts the app's browser preview and a mail server with STARTTLS, for the production binary. */
export async function startProductionStack() {
  const directory = await mkdtemp(path.join(tmpdir(), 'calendula-production-'));
  const databaseNames: string[] = [];
  const processes: ChildProcess[] = [];

  const appServer = createServer(sirv(BUILD.app, { single: true, dev: true }));
  await once(appServer.listen(0, '127.0.0.1'), 'listening');
  const appUrl = `http://localhost:${(appServer.address() as AddressInfo).port}`;

  const mailboxPort = await findFreePort();
  const mailboxUrl = `http://127.0.0.1:${mailboxPort}`;
  const mailboxArgs = ['-http-port', String(mailboxPort)];
  processes.push(
    await startServer({ binary: BUILD.mailbox, args: mailboxArgs, env: {}, url: mailboxUrl }),
  );
  const readMailbox = async <Result>(route: string) =>
    (await (await fetch(mailboxUrl + route)).json()) as Result;
  const smtp = await readMailbox<{ port: number; certificate: string }>('/smtp');
  const certificateFile = path.join(directory, 'smtp.pem');
  await writeFile(certificateFile, smtp.certificate);

  const getStorageSettings = (databaseUrl: string) => ({
    DATABASE_URL: databaseUrl,
    BLOB_URL: `${pathToFileURL(path.join(directory, 'blobs')).href}?create_dir=true&no_tmp_dir=true`,
  });

  async function createDatabase() {
    const name = `calendula_production_${randomBytes(6).toString('hex')}`;
    await runSql(getDatabaseUrl(), `CREATE DATABASE ${name}`);
    databaseNames.push(name);
    return getDatabaseUrl(name);
  }

  return {
    appUrl,
    createDatabase,

    runSubcommand: (databaseUrl: string, args: string[]) =>
      runProgram(BUILD.productionServer, args, { env: getStorageSettings(databaseUrl) }),

    /** Runs `calendula serve`, and returns its URL. */
    async serveDatabase(databaseUrl: string) {
      const port = await findFreePort();
      const url = `http://localhost:${port}`;
      const env = {
        ...getStorageSettings(databaseUrl),
        LISTEN_ADDRESS: `127.0.0.1:${port}`,
        PUBLIC_URL: url,
        ALLOWED_ORIGINS: appUrl,
        SESSION_SECRET: randomBytes(32).toString('hex'),
        PORTAL_DIRECTORY: BUILD.portal,
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(smtp.port),
        SMTP_FROM: 'calendula@example.org',
        SSL_CERT_FILE: certificateFile,
      };
      processes.push(
        await startServer({ binary: BUILD.productionServer, args: ['serve'], env, url }),
      );
      return url;
    },

    /** Dumps a database and restores it into a new one, whose URL it returns. */
    async restoreBackup(databaseUrl: string) {
      const dumpFile = path.join(directory, 'calendula.dump');
      await runProgram('pg_dump', ['--format=custom', `--file=${dumpFile}`, databaseUrl]);
      const restoredUrl = await createDatabase();
      await runProgram('pg_restore', [
        '--no-owner',
        '--exit-on-error',
        `--dbname=${restoredUrl}`,
        dumpFile,
      ]);
      return restoredUrl;
    },

    listMessages: (email: string) =>
      readMailbox<{ Subject: string; Body: string }[]>(`/messages?to=${encodeURIComponent(email)}`),

    async stop() {
      appServer.close().closeAllConnections();
      await Promise.all(processes.map((child) => stopServer(child, 'SIGKILL')));
      for (const name of databaseNames) await dropDatabase(name);
      await rm(directory, { recursive: true });
    },
  };
}
