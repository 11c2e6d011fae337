/** Starts the dev server, the portal and Metro. Its arguments, such as -reset, go to the server. */
import concurrently from 'concurrently';
import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const SERVER_BINARY = '.cache/dev-server';

console.log('Compiling the server. The first time takes a few minutes.');
execFileSync('go', ['build', '-o', SERVER_BINARY, './dev'], { cwd: 'backend', stdio: 'inherit' });

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

console.log(`
  App in a browser  http://localhost:8081
  App on a phone    exp://${lanAddress ?? 'localhost'}:8081 (in Expo Go, on the same network)
  Portal            http://localhost:5173/portal/
  API               http://localhost:8080
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'backend',
      command: [SERVER_BINARY, ...process.argv.slice(2)].join(' '),
    },
    { name: 'portal', cwd: 'portal/dev', command: 'vite --clearScreen false --logLevel warn' },
    {
      name: 'app',
      cwd: 'frontend/dev',
      command: 'expo start --go --port 8081',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'yellow'] },
);
result.catch(() => (process.exitCode = 1));
