import { z } from 'zod';

import { parseJson } from '@/lib/parseJson';
import { createStorageKey } from '@/lib/storageKeys';

import { projectRecordSchema, type ProjectRecord } from './projectRecord.schema';

const SCHEMA_VERSION = 1;

export const RECORD_KEY_PREFIX = createStorageKey('project/');

const storedRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  record: projectRecordSchema,
});

export function getRecordKey(projectId: string): string {
  return RECORD_KEY_PREFIX + projectId;
}

/** Throws for an invalid `record`, so that a readable value is never replaced by an unreadable one. */
export function serializeRecord(record: ProjectRecord): string {
  return JSON.stringify(storedRecordSchema.parse({ schemaVersion: SCHEMA_VERSION, record }));
}

export function parseRecord(text: string): ProjectRecord | null {
  return parseJson(text, storedRecordSchema)?.record ?? null;
}
