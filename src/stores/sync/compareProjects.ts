import type { Project } from '@/engine/project/project.schema';

import { EMPTY_ORDER_FIELDS, getOrderFields } from '../records/projectRecord';

/** The server reorders object keys and returns null for absent fields. */
function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value ?? undefined;
  }
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

function isEquivalent(a: object, b: object): boolean {
  return JSON.stringify(a, normalizeValue) === JSON.stringify(b, normalizeValue);
}

/** Compares the fields that the user edits. */
export function hasSameContent(a: Project, b: Project): boolean {
  return isEquivalent({ ...a, ...EMPTY_ORDER_FIELDS }, { ...b, ...EMPTY_ORDER_FIELDS });
}

export function hasSameOrderFields(a: Project, b: Project): boolean {
  return isEquivalent(getOrderFields(a), getOrderFields(b));
}
