import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import type { ProjectRecord } from '@/stores/records/projectRecord.schema';
import { getRecordKey, serializeRecord } from '@/stores/records/storedRecord';
import { buildRecord } from '@/stores/testing/buildRecord';

import { seedGuestSession } from './auth';
import { seedStorage } from './storage';

/** Stores `records` on a device that is past Welcome. Takes effect at the next `page.goto`. */
export async function seedRecords(page: Page, records: ProjectRecord[]) {
  await seedGuestSession(page);
  await seedStorage(
    page,
    Object.fromEntries(
      records.map((record) => [getRecordKey(record.project.id), serializeRecord(record)]),
    ),
  );
}

/** Stores a guest's project with a unique id. A signed-in device uploads it at launch. */
export async function seedProject(page: Page, overrides: Partial<Project> = {}) {
  const project = buildProject({ id: randomUUID(), ...overrides });
  await seedRecords(page, [buildRecord(project)]);
  return project;
}
