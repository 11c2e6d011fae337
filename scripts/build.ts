/** Builds the production server and the portal that it serves into dist/. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

const outputDirectory = path.resolve('dist');

execFileSync('go', ['build', '-o', `${outputDirectory}/`, './cmd/calendula'], {
  cwd: 'backend',
  stdio: 'inherit',
});
execFileSync(
  'npx',
  [
    'vite',
    'build',
    '--outDir',
    path.join(outputDirectory, 'portal'),
    '--emptyOutDir',
    '--logLevel',
    'warn',
  ],
  { cwd: 'portal', stdio: 'inherit' },
);
console.log('Built dist/calendula and dist/portal/');
