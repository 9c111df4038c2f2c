import { projectSchema } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';

import { copyProject } from './copyProject';

function getCopyName(name: string, existingNames: string[] = []) {
  const options = { copyId: 'copy', existingNames };
  return projectSchema.parse(copyProject(buildProject({ name }), 'other version', options)).name;
}

it('appends the label to the name', () => {
  expect(getCopyName('Ski van')).toBe('Ski van (other version)');
});

it('numbers a name that is taken', () => {
  expect(getCopyName('Ski van', ['Ski van (other version)'])).toBe('Ski van (other version 2)');
});

it('does not repeat the label in a copy of a copy', () => {
  const name = 'Ski van (other version)';
  expect(getCopyName(name, [name])).toBe('Ski van (other version 2)');
});

it('truncates a 60-character name to keep the label', () => {
  expect(getCopyName('x'.repeat(60))).toBe(`${'x'.repeat(43)}… (other version)`);
});

it('does not split a surrogate pair', () => {
  expect(getCopyName('🚐'.repeat(30))).toBe(`${'🚐'.repeat(21)}… (other version)`);
});

it('leaves the orders with the original', () => {
  const project = buildProject({ schematicUnlocked: true, orderedLines: [{ sku: 'A', qty: 1 }] });

  const copy = copyProject(project, 'copy', { copyId: 'copy', existingNames: [] });

  expect(copy).toMatchObject({ schematicUnlocked: false, orderedLines: [] });
});
