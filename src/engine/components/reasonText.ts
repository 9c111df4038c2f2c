import { findStandardAppliance } from '../appliances/standardAppliances';
import { formatList, formatNumber } from '../format';
import type { Appliance } from '../project/appliance.schema';
import { roundUp } from '../rounding';

const MAX_LISTED_NAME_COUNT = 4;
const TRAILING_PARENTHESES = / \(.*\)$/;
const CAPITALISED_COMMON_NOUN = /^(?!Starlink)[A-Z](?=[a-z-])/;

/** Formats (1240, "Wh") as "1,240 Wh". */
export function formatAmount(value: number, unit: string, maxFractionDigits = 0): string {
  return `${formatNumber(value, maxFractionDigits)} ${unit}`;
}

/** Rounds up, so that an unmet requirement never reads as equal to the rating. */
export function formatRequirement(value: number, unit: string): string {
  return formatAmount(roundUp(value), unit);
}

/** Formats 0.25 as "25%". */
export function formatPercentage(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

export function describeQuantity(item: { name: string }, qty: number): string {
  return qty > 1 ? `${qty} × ${item.name}` : item.name;
}

/** Returns "induction hob" for "Induction hob (one ring)". The builder's own names are kept. */
export function getShortName({ id, name }: Appliance): string {
  if (name !== findStandardAppliance(id)?.name) return name;
  return name
    .replace(TRAILING_PARENTHESES, '')
    .replace(CAPITALISED_COMMON_NOUN, (initial) => initial.toLowerCase());
}

/** Joins names, and counts those that would make the sentence too long. */
export function summariseNames(names: readonly string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT + 1) return formatList(names);
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return formatList([...names.slice(0, MAX_LISTED_NAME_COUNT), `${otherCount} others`]);
}
