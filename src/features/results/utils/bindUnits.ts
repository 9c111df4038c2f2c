const SPACE_BEFORE_UNIT = /(\d) (?=(?:Ah|Wh|A|W|V|m)\b)/g;

/** Joins each figure to its unit with a no-break space, so that a line cannot end between them. */
export function bindUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
