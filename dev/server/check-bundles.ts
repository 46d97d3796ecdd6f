// Exports the iOS and Android release bundles, and fails when one contains development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_MODULE = /^(?!.*node_modules\/).*(^|\/)(dev|test|__tests__|e2e|bench)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: { ...process.env, API_BASE_URL: 'https://api.openside.example', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const [platform, { bundle }] of Object.entries(
  readOutputJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => source.endsWith('/app.tsx'))) {
    throw new Error(`The ${platform} source map does not list app.tsx`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }

  const sizeMb = statSync(join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}
