import { z } from 'zod';

import { textInputSchema } from '@/shared/utils/textInput.schema';

import { POSTCODE_PATTERN } from '../utils/postcode';

const MAX_FIELD_LENGTH = 100;

/** The delivery form's fields as typed, before validation. */
export const addressValuesSchema = z.object({
  recipientName: z.string().catch(''),
  line1: z.string().catch(''),
  line2: z.string().catch(''),
  city: z.string().catch(''),
  postcode: z.string().catch(''),
});

export type AddressValues = z.infer<typeof addressValuesSchema>;

const fieldSchema = textInputSchema.max(
  MAX_FIELD_LENGTH,
  `Use ${MAX_FIELD_LENGTH} characters or fewer`,
);

export const addressSchema = z.object({
  recipientName: fieldSchema.min(1, 'Enter the name for the parcel'),
  line1: fieldSchema.min(1, 'Enter the house and street'),
  line2: fieldSchema,
  city: fieldSchema.min(1, 'Enter the town or city'),
  postcode: z.string().regex(POSTCODE_PATTERN, 'Enter a full UK postcode, such as BS1 4DJ'),
});
