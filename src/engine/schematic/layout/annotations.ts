import { formatLength } from '../../format';
import { formatGauge, FUSE_FAMILY_NAMES } from '../../wiring/cableText';
import type { Cable, Fuse } from '../../wiring/wiring.types';
import { centreRect, getBottom, getCentre, getRight, type Point, type Rect } from '../geometry';
import { LINE_HEIGHT, MIN_FONT_SIZE, WARNING_ICON_SIZE } from '../metrics';
import type { Annotation, AnnotationKind, TextAnchor } from '../schematic.types';
import { estimateTextWidth, getAnchoredCentreX } from '../textFit';

/** Where a tag's caption goes. `left` and `right` suit a vertical wire, the rest a horizontal. */
export type CaptionPlacement = 'left' | 'right' | 'around' | 'along';

type TagKind = Exclude<AnnotationKind, 'caption'>;

const CAPTION_GAP = 5;
const TAG_METRICS: Record<TagKind, { height: number; padding: number }> = {
  terminal: { height: 18, padding: 5 },
  label: { height: 20, padding: 6 },
  fuse: { height: 24, padding: 7 },
};

export function createTag(kind: TagKind, text: string, centre: Point, iconWidth = 0): Annotation {
  const { height, padding } = TAG_METRICS[kind];
  const width = Math.max(height, estimateTextWidth(text, MIN_FONT_SIZE) + 2 * padding + iconWidth);
  return { kind, text, anchor: 'middle', rect: centreRect(centre, { width, height }) };
}

export function createCaption(text: string, { x, y }: Point, anchor: TextAnchor): Annotation {
  const width = estimateTextWidth(text, MIN_FONT_SIZE);
  const centreX = getAnchoredCentreX(x, width, anchor);
  const rect = centreRect({ x: centreX, y }, { width, height: LINE_HEIGHT });
  return { kind: 'caption', text, anchor, rect };
}

function createCaptions(lines: string[], tag: Rect, placement: CaptionPlacement): Annotation[] {
  const centre = getCentre(tag);
  if (placement === 'along') {
    const position = { x: getRight(tag) + CAPTION_GAP, y: tag.y };
    return [createCaption(lines.join(' · '), position, 'start')];
  }
  return lines.map((line, index) => {
    if (placement === 'around') {
      const y = index === 0 ? tag.y - LINE_HEIGHT / 2 - 1 : getBottom(tag) + LINE_HEIGHT / 2 + 1;
      return createCaption(line, { x: centre.x, y }, 'middle');
    }
    const y = centre.y + (index - (lines.length - 1) / 2) * LINE_HEIGHT;
    return placement === 'left'
      ? createCaption(line, { x: tag.x - CAPTION_GAP, y }, 'end')
      : createCaption(line, { x: getRight(tag) + CAPTION_GAP, y }, 'start');
  });
}

export function annotateCable(
  cable: Cable,
  centre: Point,
  placement: CaptionPlacement,
): Annotation[] {
  const tag = createTag('label', cable.label, centre, cable.fault ? WARNING_ICON_SIZE : 0);
  // A breaker has no symbol of its own, as a fuse has, so its cables state its rating.
  const breaker = cable.conductorType === 'mains' ? ` · ${cable.fuseA} A breaker` : '';
  const lines = [formatGauge(cable), formatLength(cable.lengthM) + breaker];
  return [tag, ...createCaptions(lines, tag.rect, placement)];
}

export function createFuseTag(fuse: Fuse, centre: Point): Annotation {
  return createTag('fuse', `${fuse.label} · ${fuse.ratingA} A`, centre);
}

export function annotateFuseFamily(
  fuse: Fuse,
  tag: Rect,
  placement: CaptionPlacement,
): Annotation[] {
  return createCaptions([FUSE_FAMILY_NAMES[fuse.family]], tag, placement);
}
