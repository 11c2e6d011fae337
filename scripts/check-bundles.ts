/** Exports the production iOS and Android bundles, and fails on dev code or on excess size. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BUNDLE_BYTES = 4_500_000;
const MAX_ASSET_BYTES = 4_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Value;
}

const getSize = (file: string) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;
const formatSize = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    cwd: 'frontend',
    env: {
      EXPO_PUBLIC_API_URL: 'https://calendula.example.org',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const failures: string[] = [];
for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const ownSources = readJson<{ sources: string[] }>(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules/'),
  );
  const bundleBytes = getSize(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getSize(asset.path), 0);
  console.log(
    `${platform}: bundle ${formatSize(bundleBytes)}, assets ${formatSize(assetBytes)}, ${ownSources.length} own source files`,
  );

  if (!ownSources.some((source) => source.endsWith('/App.tsx')))
    failures.push(`${platform}: the source map does not list App.tsx`);
  for (const source of ownSources.filter((source) => /(^|\/)dev\//.test(source)))
    failures.push(`${platform}: contains ${source}`);
  if (bundleBytes > MAX_BUNDLE_BYTES)
    failures.push(`${platform}: the bundle exceeds ${formatSize(MAX_BUNDLE_BYTES)}`);
  if (assetBytes > MAX_ASSET_BYTES)
    failures.push(`${platform}: the assets exceed ${formatSize(MAX_ASSET_BYTES)}`);
}
if (failures.length > 0) throw new Error(failures.join('\n'));
