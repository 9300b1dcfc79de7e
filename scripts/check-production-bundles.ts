// Usage: tsx scripts/check-production-bundles.ts EXPORT_DIRECTORY
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|__tests__|e2e|benchmarks)\//;

function readBundleSources(exportDirectory: string, platform: string): string[] {
  const directory = join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(process.argv[2], platform);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  // Guards the check above against a change in how source paths are written.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
