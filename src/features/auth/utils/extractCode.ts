export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the field's digits. A pasted code, alone or in a sentence, replaces `previousCode`. */
export function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const source = COMPLETE_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return source.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
