import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { projectSchema } from '@/engine/project/project.schema';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const CONSTRAINT_KEYWORDS = ['minimum', 'maximum', 'maxLength', 'maxItems', 'enum'] as const;

const serverSchemas: Record<string, JsonSchema> = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
).components.schemas;

/** Flattens a schema to lines such as `.appliances[].watts maximum 5000`. */
function listConstraints(schema: JsonSchema, path = ''): string[] {
  const children = [
    [schema.$ref && serverSchemas[schema.$ref.replace('#/components/schemas/', '')], path],
    [schema.items ?? schema.additionalProperties, `${path}[]`],
    ...(schema.anyOf ?? schema.oneOf ?? []).map((option) => [option, path] as const),
    ...Object.entries(schema.properties ?? {}).map(
      ([name, property]) => [property, `${path}.${name}`] as const,
    ),
  ] as const;
  return [
    ...[schema.type ?? []].flat().map((type) => `${path} type ${type}`),
    ...CONSTRAINT_KEYWORDS.filter(
      // Zod gives every unbounded integer this maximum.
      (keyword) => keyword in schema && schema[keyword] !== Number.MAX_SAFE_INTEGER,
    ).map((keyword) => `${path} ${keyword} ${schema[keyword]}`),
    ...children.flatMap(([child, childPath]) =>
      child ? listConstraints(child as JsonSchema, childPath) : [],
    ),
  ];
}

// The server drops unknown fields, so one that only the app declares would be lost on sync.
test("the server's project schema has every field and range of the app's", () => {
  const serverConstraints = new Set(
    listConstraints({ $ref: '#/components/schemas/ProjectRequest' }),
  );

  const missingConstraints = listConstraints(z.toJSONSchema(projectSchema))
    .filter((line) => !/^\.(schematicUnlocked|orderedLines|orderedCables)/.test(line))
    .filter((line) => !serverConstraints.has(line));

  expect(missingConstraints).toEqual([]);
});
