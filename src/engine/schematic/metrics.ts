import type { TextStyle } from './drawing/shape.types';

/** No text on the sheet is smaller. It sets the smallest scale at which the PDF prints. */
export const MIN_FONT_SIZE = 12;
export const LINE_HEIGHT = 15;

export const TEXT_STYLES = {
  title: { fontSize: 26, fontWeight: '700' },
  name: { fontSize: 14, fontWeight: '700' },
  detail: { fontSize: MIN_FONT_SIZE, fontWeight: '500' },
  caption: { fontSize: MIN_FONT_SIZE, fontWeight: '600' },
  tag: { fontSize: MIN_FONT_SIZE, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export const BOX = {
  width: 208,
  height: 68,
  padding: 14,
  iconTileSize: 34,
  /** From the box's left edge to its text. */
  textOffset: 56,
} as const;

export const WARNING_ICON_SIZE = 15;

/** A vertical bar's name is centred below it, within this width. */
export const BAR_NAME_WIDTH = 104;
