// Prints the size of each exported Hermes bundle, and fails if a bundle contains a module from dev/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;

// A source map lists each module by its path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const DEV_SOURCE_PATTERN = /^\/(server\/)?dev\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function assertProductionSources(sourceMapPath: string): void {
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${sourceMapPath} does not list ${ENTRY_SOURCE}, so its path format is unsupported`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${devSources.join(', ')}`);
  }
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  assertProductionSources(`${bundlePath}.map`);
  const sizeMegabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMegabytes.toFixed(1)} MB, no module from dev/`);
}
