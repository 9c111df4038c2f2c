import { z } from 'zod';

import { formatNumber } from '@/engine/format';
import type { Range } from '@/engine/project/limits';

import { parseNumberInput } from './parseNumberInput';

const MAX_FRACTION_DIGITS = 3;

export interface NumberInputRule {
  range: Range;
  /** Completes "Enter … between 1 and 5", such as "a length". */
  subject: string;
  unit?: string;
  integer?: boolean;
}

type ValidationResult = { value: number } | { message: string };

function formatValue(value: number): string {
  return formatNumber(value, MAX_FRACTION_DIGITS);
}

/** NFKC maps "m²" to "m2", a no-break space to a space and full-width digits to ASCII. */
function normaliseText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

function stripUnit(text: string, unit: string): string {
  return unit && text.endsWith(unit) ? text.slice(0, -unit.length) : text;
}

/** Returns the number in `text`, or the message to show beside the field. */
function validateNumberInput(text: string, rule: NumberInputRule): ValidationResult {
  const { range, subject, unit = '', integer = false } = rule;
  const isInRange = (value: number): boolean => value >= range.min && value <= range.max;
  const rangeText =
    `between ${formatValue(range.min)} and ${formatValue(range.max)} ${unit}`.trim();

  if (text.trim() === '') return { message: `Enter ${subject} ${rangeText}` };
  const parsed = parseNumberInput(stripUnit(normaliseText(text), normaliseText(unit)));
  if (!parsed) return { message: `Use digits only: enter ${subject} ${rangeText}` };

  const { value, alternativeValue } = parsed;
  if (alternativeValue !== null && isInRange(alternativeValue)) {
    // A comma is the British thousands separator, so "1,200" needs no question when 1200 fits.
    const isConventional = value > alternativeValue && isInRange(value);
    if (!isConventional) {
      return { message: `That could mean ${value} or ${alternativeValue}. Type the one you mean` };
    }
  }
  if (!isInRange(value)) return { message: `Enter ${subject} ${rangeText}` };
  if (integer && !Number.isInteger(value)) return { message: `Enter a whole number ${rangeText}` };
  return { value };
}

/** Creates the schema of a number field: typed text in, a number within `rule.range` out. */
export function createNumberInputSchema(rule: NumberInputRule): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = validateNumberInput(text, rule);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}

/** As `createNumberInputSchema`, but blank text gives null. */
export function createOptionalNumberInputSchema(
  rule: NumberInputRule,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberInputSchema(rule).nullable());
}
