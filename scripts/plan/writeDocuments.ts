import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Excludes path separators and drive letters, so a file cannot leave the output directory. */
const FILE_NAME_PATTERN = /^[\p{L}\p{N}_. -]+$/u;

interface HtmlDocument {
  id: string;
  html: string;
}

function validateIds(documents: readonly HtmlDocument[]): void {
  const fileNames = new Set<string>();
  documents.forEach(({ id }, index) => {
    const field = `projects[${index}] (id ${JSON.stringify(id)}): id`;
    if (!FILE_NAME_PATTERN.test(id)) {
      throw new Error(
        `${field}: must contain only letters, digits, spaces, "_", "." and "-" with --html-directory`,
      );
    }
    // The default file systems of macOS and Windows ignore letter case.
    const fileName = id.toLowerCase();
    if (fileNames.has(fileName)) throw new Error(`${field}: must be unique with --html-directory`);
    fileNames.add(fileName);
  });
}

/** Writes each document as `<id>.html`. Writes nothing unless every id is a valid file name. */
export function writeDocuments(outputDirectory: string, documents: readonly HtmlDocument[]): void {
  validateIds(documents);
  mkdirSync(outputDirectory, { recursive: true });
  for (const { id, html } of documents) writeFileSync(join(outputDirectory, `${id}.html`), html);
}
