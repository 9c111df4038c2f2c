import { formatWithMask } from 'react-native-mask-input';

const OUTWARD_CODE = '[A-Z]{1,2}\\d[A-Z\\d]?|GIR(?= ?0AA)';
const MAX_OUTWARD_LENGTH = 4;
const ALPHANUMERIC = /[A-Z\d]/;
/** The inward code starts with a digit and a letter, which fixes where the outward code ends. */
const DELIMITED_OUTWARD_CODE = new RegExp(`^(${OUTWARD_CODE})(?=\\d[A-Z]{1,2}$)`);
const SPACED_OUTWARD_CODE = new RegExp(`^(${OUTWARD_CODE})(?= )`);

export const POSTCODE_PATTERN = new RegExp(`^(${OUTWARD_CODE}) \\d[A-Z]{2}$`);

/** Formats a whole or partly typed postcode: "sw1a1aa" becomes "SW1A 1AA". */
export function maskPostcode(typedText: string): string {
  const text = typedText.toUpperCase().trimStart();
  const outwardCode =
    DELIMITED_OUTWARD_CODE.exec(text.replace(/[^A-Z\d]/g, '')) ?? SPACED_OUTWARD_CODE.exec(text);
  const outwardMask = Array<RegExp>(outwardCode?.[0].length ?? MAX_OUTWARD_LENGTH).fill(
    ALPHANUMERIC,
  );
  const mask = [...outwardMask, ' ', ALPHANUMERIC, ALPHANUMERIC, ALPHANUMERIC];
  return formatWithMask({ text, mask }).masked;
}
