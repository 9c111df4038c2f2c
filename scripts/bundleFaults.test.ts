import { findBundleFaults } from './bundleFaults';

const PRODUCTION_PATHS = ['/index.ts', '/src/App.tsx', '/node_modules/expo/dev/menu.js'];

it('accepts production modules and one font', () => {
  expect(findBundleFaults(PRODUCTION_PATHS, ['ttf', 'png'])).toEqual([]);
});

it.each(['/dev/consoleReporter.ts', '/src/engine/testing/buildProject.ts', '/src/App.test.tsx'])(
  'reports %s',
  (sourcePath) => {
    expect(findBundleFaults([...PRODUCTION_PATHS, sourcePath], ['ttf'])).toEqual([
      `bundle contains dev module ${sourcePath}`,
    ]);
  },
);

it('reports a source map without the entry point', () => {
  expect(findBundleFaults([], ['ttf'])).toEqual(['bundle lacks the entry point /index.ts']);
});

it('reports a second font', () => {
  expect(findBundleFaults(PRODUCTION_PATHS, ['ttf', 'ttf'])).toEqual([
    'expected 1 icon font, got 2',
  ]);
});
