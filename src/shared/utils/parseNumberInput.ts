const GROUPED_NUMBER = /^-?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** One separator before exactly three digits marks thousands in some locales, decimals in others. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

export interface ParsedNumber {
  /** The British reading: "1,200" is 1200 and "1.200" is 1.2. */
  value: number;
  /** The other reading of an ambiguous separator, else null. */
  alternativeValue: number | null;
}

/** Parses typed text such as "2.5", "2,5" or " 1,200 ". Returns null if it is not a number. */
export function parseNumberInput(text: string): ParsedNumber | null {
  const trimmedText = text.trim();
  const decimalValue = Number(trimmedText.replace(',', '.'));
  const isAmbiguous = AMBIGUOUS_NUMBER.test(trimmedText);

  if (GROUPED_NUMBER.test(trimmedText)) {
    const value = Number(trimmedText.replace(/[, ]/g, ''));
    return { value, alternativeValue: isAmbiguous ? decimalValue : null };
  }
  if (DECIMAL_NUMBER.test(trimmedText)) {
    const alternativeValue = isAmbiguous ? Number(trimmedText.replace('.', '')) : null;
    return { value: decimalValue, alternativeValue };
  }
  return null;
}
