/** Markup that is safe to emit. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

const SPECIAL_CHARACTER = /[&<>"']/g;
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serialiseValue(value: HtmlValue): string {
  if (value === null || value === false) {
    return '';
  }
  if (typeof value === 'string' || typeof value === 'number') {
    return String(value).replace(SPECIAL_CHARACTER, (character) => ENTITIES[character] ?? '');
  }
  return 'markup' in value ? value.markup : value.map(serialiseValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serialiseValue)) };
}
