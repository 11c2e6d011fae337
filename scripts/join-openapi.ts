/** Joins the per-feature files in backend/openapi/ into the contract, backend/openapi.yaml. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

type Section<Value = unknown> = Record<string, Value>;
interface Fragment {
  paths?: Section<Section<{ responses: Section }>>;
  components?: Section<Section>;
}

const SOURCE_DIRECTORY = 'backend/openapi';
const BASE_FILE = 'base.yaml';

function readFragment(fileName: string): Fragment {
  return parse(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8')) as Fragment;
}

function addUniqueKeys(target: Section, source: Section, fileName: string) {
  for (const [key, value] of Object.entries(source)) {
    if (key in target) throw new Error(`${fileName} defines ${key}, which is already defined`);
    target[key] = value;
  }
}

const { components = {}, ...header } = readFragment(BASE_FILE);
const paths: NonNullable<Fragment['paths']> = {};

for (const fileName of readdirSync(SOURCE_DIRECTORY).sort()) {
  if (fileName === BASE_FILE) continue;
  const fragment = readFragment(fileName);
  addUniqueKeys(paths, fragment.paths ?? {}, fileName);
  for (const [kind, definitions] of Object.entries(fragment.components ?? {})) {
    addUniqueKeys((components[kind] ??= {}), definitions, fileName);
  }
}

for (const operation of Object.values(paths).flatMap((pathItem) => Object.values(pathItem))) {
  operation.responses.default = { $ref: '#/components/responses/Problem' };
}

writeFileSync(
  'backend/openapi.yaml',
  `# Code generated from ${SOURCE_DIRECTORY}/ by npm run generate. DO NOT EDIT.\n` +
    stringify({ ...header, paths, components }, { lineWidth: 100 }),
);
