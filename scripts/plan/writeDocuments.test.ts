import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeDocuments } from './writeDocuments';

let parentDirectory: string;
let outputDirectory: string;

beforeEach(() => {
  parentDirectory = mkdtempSync(join(tmpdir(), 'vanloom-'));
  outputDirectory = join(parentDirectory, 'html');
});

afterEach(() => rmSync(parentDirectory, { recursive: true }));

describe('writeDocuments', () => {
  it('creates the directory and writes <id>.html', () => {
    writeDocuments(outputDirectory, [{ id: 'V1St-GXR8_Z5', html: '<p>Plan</p>' }]);

    expect(readFileSync(join(outputDirectory, 'V1St-GXR8_Z5.html'), 'utf8')).toBe('<p>Plan</p>');
  });

  it.each(['../escape', '..\\escape', 'nested/plan', 'C:plan', 'FIRST'])(
    'writes nothing when the second id is %s',
    (id) => {
      const documents = ['first', id].map((documentId) => ({ id: documentId, html: '' }));

      expect(() => writeDocuments(outputDirectory, documents)).toThrow(
        /^projects\[1\] .*: id: must/,
      );
      expect(readdirSync(parentDirectory)).toEqual([]);
    },
  );
});
