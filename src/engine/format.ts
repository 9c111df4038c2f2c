const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const PENCE_PER_POUND = 100;
export const MINUTES_PER_HOUR = 60;

/** Formats 1240.56 as "1,241". Avoids `Intl`, which crosses into Java per call on Android. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const scale = 10 ** maxFractionDigits;
  const rounded = Math.round(value * scale) / scale;
  if (Math.abs(rounded) < 1000) return String(rounded);
  const [integerPart = '', fractionPart] = String(rounded).split('.');
  const grouped = integerPart.replace(THOUSANDS_BOUNDARY, ',');
  return fractionPart ? `${grouped}.${fractionPart}` : grouped;
}

/** Formats 418640 as "£4,186.40". */
export function formatPence(amountPence: number): string {
  const magnitude = Math.abs(amountPence);
  const pounds = formatNumber(Math.floor(magnitude / PENCE_PER_POUND));
  const pence = String(magnitude % PENCE_PER_POUND).padStart(2, '0');
  return `${amountPence < 0 ? '−' : ''}£${pounds}.${pence}`;
}

/** Formats 418640 as "£4,186". */
export function formatWholePounds(amountPence: number): string {
  return `£${formatNumber(amountPence / PENCE_PER_POUND)}`;
}

/** Formats 4 as "4.0 m" and 4.25 as "4.25 m". */
export function formatLength(lengthM: number): string {
  return `${lengthM.toFixed(2).replace(/0$/, '')} m`;
}

/** Formats 0.2 as "12 min" and 1.5 as "1.5 h". */
export function formatDuration(hours: number): string {
  return hours > 0 && hours < 1
    ? `${formatNumber(hours * MINUTES_PER_HOUR)} min`
    : `${formatNumber(hours, 2)} h`;
}

/** Formats (1, "day") as "1 day" and (2.5, "day") as "2.5 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const formatted = formatNumber(count, 1);
  return `${formatted} ${formatted === '1' ? singular : plural}`;
}

/** Formats ["a", "b", "c"] as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
