/** Builds what the end-to-end tests run. Arguments choose among the keys of `builders`. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { BUILD, ROOT_DIRECTORY } from './support/paths';

function runCommand(directory: string, command: string, ...args: string[]) {
  execFileSync(command, args, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const builders = {
  server: () => runCommand('backend', 'go', 'build', '-o', BUILD.devServer, './dev'),
  production: () =>
    runCommand('backend', 'go', 'build', '-o', BUILD.productionServer, './cmd/calendula'),
  mailbox: () =>
    runCommand('backend', 'go', 'build', '-o', BUILD.mailbox, './dev/mailbox/cmd/mailbox'),
  memoryApi: () => runCommand('backend', 'go', 'build', '-o', BUILD.memoryApi, './dev/memoryapi'),
  portal: () =>
    runCommand(
      'portal',
      'npx',
      'vite',
      'build',
      '--config',
      'dev/vite.config.ts',
      '--outDir',
      BUILD.portal,
      '--emptyOutDir',
      '--logLevel',
      'error',
    ),
  app: () =>
    runCommand(
      'frontend/dev',
      'npx',
      'expo',
      'export',
      '--platform',
      'web',
      '--output-dir',
      'dist',
    ),
};

const requested = process.argv.slice(2);
for (const [name, build] of Object.entries(builders)) {
  if (requested.length > 0 && !requested.includes(name)) continue;
  console.log(`Building ${name} for the end-to-end tests`);
  build();
}
