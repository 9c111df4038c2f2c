import type { TextAnchor } from './schematic.types';

const ELLIPSIS = '…';

/** Advance widths in em, rounded up from the bold weights of San Francisco, Roboto and Arial. */
const ADVANCE_GROUPS: readonly [characters: string, advanceEm: number][] = [
  [" ijlI.,:;'’|!·", 0.29],
  ['ftr()[]/²›-', 0.41],
  ['acekszvxyJ', 0.57],
  ['bdghnopquEFL0123456789×+−', 0.63],
  ['ABCDGHKNOPQRSTUVXYZ&', 0.74],
  ['mwM', 0.91],
];
/** Covers W, CJK and any other character. An emoji counts twice, as a surrogate pair. */
const DEFAULT_ADVANCE_EM = 1;

/** Dense up to the highest code above, because a `Map` look-up per character is slow. */
const ADVANCE_BY_CHAR_CODE: number[] = Array('−'.charCodeAt(0) + 1).fill(DEFAULT_ADVANCE_EM);
for (const [characters, advanceEm] of ADVANCE_GROUPS) {
  for (const character of characters) {
    ADVANCE_BY_CHAR_CODE[character.charCodeAt(0)] = advanceEm;
  }
}

function sumAdvancesEm(text: string): number {
  let widthEm = 0;
  for (let index = 0; index < text.length; index += 1) {
    widthEm += ADVANCE_BY_CHAR_CODE[text.charCodeAt(index)] ?? DEFAULT_ADVANCE_EM;
  }
  return widthEm;
}

/** An upper estimate: the layout runs without a font, and each platform draws with its own. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(sumAdvancesEm(text) * fontSize);
}

function takeFittingPrefix(text: string, fontSize: number, maxWidth: number): string {
  let prefix = '';
  let widthEm = 0;
  for (const character of text) {
    widthEm += sumAdvancesEm(character);
    if (widthEm * fontSize > maxWidth) {
      break;
    }
    prefix += character;
  }
  return prefix;
}

interface TextBox {
  fontSize: number;
  maxWidth: number;
  maxLineCount: number;
}

/** Breaks at spaces, or inside a word wider than `maxWidth`. Overflow ends in an ellipsis. */
export function wrapText(text: string, box: TextBox): string[] {
  const { fontSize, maxWidth, maxLineCount } = box;
  if (!text || maxLineCount === 0) {
    return [];
  }
  if (estimateTextWidth(text, fontSize) <= maxWidth) {
    return [text];
  }
  if (maxLineCount === 1) {
    const prefixWidth = maxWidth - estimateTextWidth(ELLIPSIS, fontSize);
    return [takeFittingPrefix(text, fontSize, prefixWidth).trimEnd() + ELLIPSIS];
  }
  const prefixLength = takeFittingPrefix(text, fontSize, maxWidth).length;
  const spaceIndex = text.lastIndexOf(' ', prefixLength);
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefixLength;
  return [
    text.slice(0, breakIndex),
    ...wrapText(text.slice(breakIndex).trimStart(), { ...box, maxLineCount: maxLineCount - 1 }),
  ];
}

/** Returns the centre of a text of `width` that is anchored at `x`. */
export function getAnchoredCentreX(x: number, width: number, anchor: TextAnchor): number {
  return { start: x + width / 2, middle: x, end: x - width / 2 }[anchor];
}
