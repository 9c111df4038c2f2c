import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { SystemTier, Wheelbase } from '@/engine/project/project.schema';
import { colors, illustrationColors } from '@/lib/theme';

/** In drawing units. The cab is fixed, and the rear moves with the wheelbase. */
const REAR_X: Record<Wheelbase, number> = { short: 58, medium: 32, long: 8 };
const FRONT_X = 313;
const ROOF_FRONT_X = 204;
const MAX_PANEL_PITCH = 80;
export const VAN_DRAWING_WIDTH = 320;

const STRIPE_COLORS: Record<SystemTier, string> = {
  budget: illustrationColors.mint,
  premium: colors.accent,
  topspec: illustrationColors.paleBlue,
};

export interface VanDrawingProps {
  wheelbase?: Wheelbase;
  panelCount?: number;
  /** Selects the stripe's colour. */
  tier?: SystemTier;
}

/** SVG elements spanning x 0 to 320 and y 20 to 172. */
export function VanDrawing({
  wheelbase = 'long',
  panelCount = 3,
  tier = 'premium',
}: VanDrawingProps): ReactElement {
  const rearX = REAR_X[wheelbase];
  const centerX = (rearX + FRONT_X) / 2;

  return (
    <G transform={`translate(${VAN_DRAWING_WIDTH / 2 - centerX} 0)`}>
      <Ellipse
        cx={centerX}
        cy={166}
        rx={centerX - rearX + 4}
        ry={6}
        fill={colors.shadow}
        opacity={0.18}
      />
      {panelCount > 0 && <RoofPanels startX={rearX + 14} panelCount={panelCount} />}
      <Path
        d={`M${rearX} 50q0-14 14-14H206q20 0 31 14l32 43q22 4 34 13q8 6 8 16v15q0 7-7 7H${rearX + 6}q-6 0-6-6z`}
        fill={colors.white}
        stroke={colors.borderStrong}
        strokeWidth={1.2}
      />
      <Path d={`M${rearX} 104H300l3 2q8 6 8 16v6H${rearX}z`} fill={STRIPE_COLORS[tier]} />
      <Path
        d={`M${rearX - 2} 128H313v10q0 7-7 7H${rearX + 4}q-6 0-6-6z`}
        fill={colors.textSecondary}
      />
      <G fill={illustrationColors.navy}>
        <Path d="M203 60q0-4 4-4h17q5 0 8 4l24 33q2 4-3 4h-46q-4 0-4-4z" />
        <Rect x={126} y={56} width={62} height={34} rx={6} />
        <Rect x={rearX + 16} y={60} width={90 - rearX} height={19} rx={8} />
      </G>
      <Path
        d="M214 56h9l-20 30v-14zM150 56h14l-22 34h-10q-2 0-3-1z"
        fill={colors.white}
        opacity={0.14}
      />
      <Path
        d={`M117 48v80M196 48v80M262 100v22M${rearX + 10} 96H117`}
        stroke={colors.text}
        strokeOpacity={0.14}
        strokeWidth={1.2}
      />
      <G stroke={colors.text} strokeLinecap="round">
        <Path d="M179 110h8.5M205 110h8.5" strokeWidth={3.5} />
        <Path d="M253 88v7" strokeWidth={8} />
      </G>
      <Path
        d="M290 106h11q7 4 9 11h-14q-5-3-6-11z"
        fill={colors.card}
        stroke={colors.textSecondary}
        strokeWidth={0.8}
      />
      <Rect x={rearX} y={100} width={5} height={22} rx={2} fill={illustrationColors.red} />
      <Wheel centerX={rearX + 56} />
      <Wheel centerX={264} />
    </G>
  );
}

function RoofPanels({ startX, panelCount }: { startX: number; panelCount: number }): ReactElement {
  const pitch = Math.min(MAX_PANEL_PITCH, (ROOF_FRONT_X - startX) / panelCount);
  const width = pitch - 9;
  const offsets = Array.from({ length: panelCount }, (_, index) => startX + index * pitch);
  const mountPath = offsets.map((x) => `M${x + 6} 31v6M${x + width - 5} 31v6`).join('');
  const framePath = offsets.map((x) => `M${x} 32l7-11h${width}l-7 11z`).join('');
  const cellPath = offsets
    .map((x) => `M${x + 3.5} 26.5h${width}M${x + width / 3} 32l7-11M${x + (2 * width) / 3} 32l7-11`)
    .join('');

  return (
    <>
      <Path d={mountPath} stroke={colors.textSecondary} strokeWidth={4} />
      <Path d={framePath} fill={illustrationColors.navy} />
      <Path d={cellPath} stroke={illustrationColors.slate} strokeWidth={0.8} />
    </>
  );
}

function Wheel({ centerX }: { centerX: number }): ReactElement {
  return (
    <>
      <Path d={`M${centerX - 25} 145a25 26 0 0 1 50 0z`} fill={illustrationColors.charcoal} />
      <Circle
        cx={centerX}
        cy={146}
        r={16}
        fill={illustrationColors.paleSteel}
        stroke={colors.text}
        strokeWidth={9}
      />
      <Circle
        cx={centerX}
        cy={146}
        r={7.5}
        fill="none"
        stroke={illustrationColors.steel}
        strokeWidth={2.5}
        strokeDasharray="3 4.85"
      />
      <Circle cx={centerX} cy={146} r={3} fill={colors.textSecondary} />
    </>
  );
}
