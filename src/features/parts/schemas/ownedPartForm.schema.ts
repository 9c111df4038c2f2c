import { z } from 'zod';

import {
  customBatterySchema,
  type MainRole,
  type PartChoices,
} from '@/engine/project/partChoice.schema';
import { nameInputSchema } from '@/shared/utils/nameInput.schema';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
} from '@/shared/utils/numberInput.schema';

import { RATING_FIELDS, type RatingField } from './ratingFields';

export const terminalStudSchema = customBatterySchema.shape.terminalStud.unwrap();

const catalogueFormSchema = z.object({
  source: z.literal('catalogue'),
  /** Null means every unit that has not been ordered. */
  ownedQty: z.number().nullable(),
});

const customFormSchema = z.object({
  source: z.literal('custom'),
  name: nameInputSchema,
  qty: z.number(),
  selfHeating: z.boolean(),
  terminalStud: terminalStudSchema,
});

type CatalogueValues = z.infer<typeof catalogueFormSchema>;
type CustomValues<Rating> = z.infer<typeof customFormSchema> & { ratings: Record<string, Rating> };

export type OwnedPartInput = CatalogueValues | CustomValues<string>;
export type OwnedPartOutput = CatalogueValues | CustomValues<number | undefined>;

function createRatingSchema(field: RatingField): z.ZodType<number | undefined, string> {
  // Undefined selects the default in `partChoicesSchema`.
  return field.isOptional
    ? createOptionalNumberInputSchema(field).transform((value) => value ?? undefined)
    : createNumberInputSchema(field);
}

export function createOwnedPartSchema(role: MainRole): z.ZodType<OwnedPartOutput, OwnedPartInput> {
  const fields = RATING_FIELDS[role] ?? [];
  const ratings = z.object(
    Object.fromEntries(fields.map((field) => [field.name, createRatingSchema(field)])),
  );
  return z.discriminatedUnion('source', [
    catalogueFormSchema,
    customFormSchema.extend({ ratings }),
  ]);
}

/** Returns the values of both sources, so that switching between them loses nothing. */
export function createOwnedPartInput(
  role: MainRole,
  choice: PartChoices[MainRole],
  source: OwnedPartInput['source'],
): OwnedPartInput {
  const custom = choice?.source === 'custom' ? choice : undefined;
  const storedValues = new Map(Object.entries(custom ?? {}));
  const values = {
    name: '',
    qty: 1,
    selfHeating: false,
    terminalStud: 'M8' as const,
    ...custom,
    ownedQty: (choice?.source === 'catalogue' && choice.ownedQty) || null,
    ratings: Object.fromEntries(
      (RATING_FIELDS[role] ?? []).map(({ name }) => [name, String(storedValues.get(name) || '')]),
    ),
  };
  return { ...values, source };
}
