import { LIMITS } from '@/engine/project/limits';
import type { Project } from '@/engine/project/project.schema';
import { buildAppliance, buildProject } from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';
import { createId } from '@/lib/createId';

import { getCart, getPlan } from '../planCache';
import { buildRecord } from '../testing/buildRecord';
import storedRecordV1 from '../testing/storedRecord.v1.json';
import type { ProjectRecord } from './projectRecord.schema';
import { parseRecord, serializeRecord } from './storedRecord';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const DEFAULT_DATABASE_LIMIT_BYTES = 6 * BYTES_PER_MEGABYTE;
const ENTRY_LIMIT_BYTES = 2 * BYTES_PER_MEGABYTE;

/** Adds the fields of an order for every part and a kit, which are the largest optional ones. */
function addFullOrder(project: Project): Project {
  const orderedCables = getPlan(project, testCatalogue).cables;
  const orderedLines = getCart(project, testCatalogue).lines;
  return { ...project, orderedCables: [...orderedCables], orderedLines: [...orderedLines] };
}

function measureBytes(record: ProjectRecord) {
  return Buffer.byteLength(serializeRecord(record));
}

it('reads every field of a schema version 1 record', () => {
  expect(parseRecord(JSON.stringify(storedRecordV1))).toMatchObject(storedRecordV1.record);
});

it('fits 200 fully ordered projects and the catalogue in the default Android database', () => {
  const project = buildProject({ usage: 'fulltime', climate: 'winter', cooking: 'induction' });
  const projectBytes = measureBytes(buildRecord(addFullOrder(project)));
  const catalogueBytes = Buffer.byteLength(JSON.stringify(testCatalogue.items));

  const totalBytes = LIMITS.projectCount.max * projectBytes + catalogueBytes;

  expect(totalBytes).toBeLessThan(DEFAULT_DATABASE_LIMIT_BYTES);
});

it('fits the largest project, its base revision and its pending write in one Android entry', () => {
  const appliances = Array.from({ length: LIMITS.applianceCount.max }, () =>
    buildAppliance({ id: createId(), name: '電'.repeat(LIMITS.nameLength.max), watts: 2 }),
  );
  const record = buildRecord(addFullOrder(buildProject({ appliances })));

  const entryBytes = measureBytes({
    ...record,
    baseRevision: record,
    pendingWrite: { ...record, mutationId: createId() },
  });

  expect(entryBytes).toBeLessThan(ENTRY_LIMIT_BYTES);
});
