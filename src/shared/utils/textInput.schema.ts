import { z } from 'zod';

/** The server refuses NUL and unpaired surrogates, which pasted or truncated text can contain. */
function normalizeLine(text: string): string {
  return [...text]
    .filter((character) => !/^[\uD800-\uDFFF]$/.test(character))
    .join('')
    .replace(/[\s\u0000-\u001F\u007F-\u009F]+/g, ' ');
}

/** One trimmed line of text. Line breaks and control characters become a space. */
export const textInputSchema = z.string().overwrite(normalizeLine).trim();
