import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findBundleFaults } from './bundleFaults';

const EXPORT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { assets: { ext: string }[] }>;
}

function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>(EXPORT_DIRECTORY, 'metadata.json');

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const sourcePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(bundleDirectory, fileName).sources);
  const assetExtensions = fileMetadata[platform].assets.map(({ ext }) => ext);

  const faults = findBundleFaults(sourcePaths, assetExtensions);
  console.log(`${platform}: ${sourcePaths.length} modules, ${faults.length} faults`);
  for (const fault of faults) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
