const DEV_SOURCE_PATH = /^\/(dev|e2e|scripts)\/|^\/src\/(.*\/)?testing\/|^\/src\/.*\.test\.tsx?$/;
const PRODUCTION_ENTRY_PATH = '/index.ts';

/** `sourcePaths` are a source map's `sources`, which start at the Expo project's root. */
export function findBundleFaults(
  sourcePaths: readonly string[],
  assetExtensions: readonly string[],
): string[] {
  const faults = sourcePaths
    .filter((sourcePath) => DEV_SOURCE_PATH.test(sourcePath))
    .map((sourcePath) => `bundle contains dev module ${sourcePath}`);
  if (!sourcePaths.includes(PRODUCTION_ENTRY_PATH)) {
    faults.push(`bundle lacks the entry point ${PRODUCTION_ENTRY_PATH}`);
  }
  const fontCount = assetExtensions.filter((extension) => extension === 'ttf').length;
  if (fontCount !== 1) {
    faults.push(`expected 1 icon font, got ${fontCount}`);
  }
  return faults;
}
