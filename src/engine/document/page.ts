import { MIN_FONT_SIZE } from '../schematic/metrics';

const A4_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 26;
export const CONTENT_WIDTH_PT = A4_SIZE_PT.width - 2 * PAGE_MARGIN_PT;
/** What a diagram sheet's heading and legend leave of the page. */
export const SHEET_HEIGHT_PT = A4_SIZE_PT.height - 2 * PAGE_MARGIN_PT - 86;

const MIN_FONT_SIZE_PT = 7;
/** Points per sheet unit. */
export const MIN_PRINT_SCALE = MIN_FONT_SIZE_PT / MIN_FONT_SIZE;
export const MAX_PRINT_SCALE = 0.75;
