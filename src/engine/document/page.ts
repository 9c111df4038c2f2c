import { MIN_FONT_SIZE } from '../schematic/metrics';

/** A4, in points. */
export const PAGE_FORMAT = { width: 595, height: 842, margin: 26 };
export const CONTENT_WIDTH_PT = PAGE_FORMAT.width - 2 * PAGE_FORMAT.margin;
/** What a diagram sheet's heading and legend leave of the page. */
export const SHEET_HEIGHT_PT = PAGE_FORMAT.height - 2 * PAGE_FORMAT.margin - 86;

const MIN_FONT_SIZE_PT = 7;
/** Points per sheet unit. */
export const MIN_PRINT_SCALE = MIN_FONT_SIZE_PT / MIN_FONT_SIZE;
export const MAX_PRINT_SCALE = 0.75;
