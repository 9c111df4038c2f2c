import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { indexCatalogue } from '@/engine/catalogue/catalogue';
import { renderDocument } from '@/engine/document/renderDocument';
import { planSystem } from '@/engine/planSystem';
import type { CatalogueItem } from '@/lib/generated/api';
import snapshot from '@/lib/generated/catalogue.json';
import { drawingPalette } from '@/lib/palette';

import { formatPlan } from './plan/formatPlan';
import { parseProjects } from './plan/parseProjects';
import { writeDocuments } from './plan/writeDocuments';

const USAGE = 'usage: npm run -s plan -- FILE [--html-directory DIRECTORY]';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readJson(path: string): unknown {
  try {
    // TextDecoder removes the byte order mark that Windows editors add.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`cannot read ${path} as UTF-8 JSON: ${getErrorMessage(error)}`);
  }
}

function runCommand(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'html-directory': { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [inputPath] = positionals;
  if (!inputPath || positionals.length > 1) throw new Error(USAGE);

  const catalogue = indexCatalogue(snapshot.items as CatalogueItem[]);
  const results = parseProjects(readJson(inputPath)).map((project) => ({
    project,
    plan: planSystem(project, catalogue),
  }));
  const outputDirectory = values['html-directory'];
  if (outputDirectory !== undefined) {
    const documents = results.map(({ project, plan }) => ({
      id: project.id,
      html: renderDocument({ project, plan, catalogue, palette: drawingPalette }),
    }));
    writeDocuments(outputDirectory, documents);
  }
  const output = results.map(({ project, plan }) => formatPlan(project, plan, catalogue));
  console.log(JSON.stringify(output, null, 2));
}

try {
  runCommand();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
