import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, conductorColors, illustrationColors } from '@/lib/theme';

const { backdrop, blue, charcoal, navy, orange, paleSteel, red, sand, slate, steel } =
  illustrationColors;
const { accent, accentDeep, white } = colors;

/** The palette's nearest matches to the ISO 8820-3 colour code. */
const BLADE_COLORS_BY_RATING_A = new Map<number, string>([
  [3, slate],
  [5, orange],
  [10, red],
  [15, blue],
  [20, accent],
  [25, sand],
  [30, conductorColors.bond],
]);

export function drawBladeFuse(ratingA: number): ReactElement {
  return (
    <G>
      <Path d="M16 30h7v14l-3.5 3-3.5-3zM33 30h7v14l-3.5 3-3.5-3z" fill={steel} />
      <G fill={BLADE_COLORS_BY_RATING_A.get(ratingA) ?? charcoal}>
        <Rect x={13} y={12} width={30} height={21} rx={3} />
        <Rect x={11} y={10} width={34} height={6} rx={2} />
      </G>
      <Rect x={13} y={16} width={30} height={1.5} fill={navy} opacity={0.2} />
      <Path d="M19.5 28h3c3 0 1.5-7 5.5-7s2.5 7 5.5 7h3" stroke={white} strokeWidth={1.8} />
    </G>
  );
}

export const BOLTED_FUSE_DRAWINGS = {
  midi: (
    <G>
      <Rect x={7} y={22.5} width={42} height={11} rx={5.5} fill={steel} />
      <Path d="M12.5 28h.1M43.5 28h.1" stroke={backdrop} strokeWidth={5} />
      <Rect x={19} y={20} width={18} height={16} rx={2.5} fill={orange} />
      <Path d="M23 28h2l2-3 2 6 2-3h2" stroke={white} strokeWidth={1.6} />
    </G>
  ),
  mega: (
    <G>
      <Rect x={5} y={21} width={46} height={14} rx={3} fill={steel} />
      <Path d="M11 28h.1M45 28h.1" stroke={backdrop} strokeWidth={6} />
      <Rect x={17} y={17} width={22} height={22} rx={3.5} fill={charcoal} />
      <Path d="M21.5 28h2.5l2.5-4.5 3 9L32 28h2.5" stroke={accent} strokeWidth={1.8} />
    </G>
  ),
  mrbf: (
    <G>
      <Rect x={13} y={16} width={30} height={29} rx={5} fill={navy} />
      <Rect x={13} y={11} width={30} height={27} rx={5} fill={red} />
      <Circle cx={28} cy={24.5} r={9} fill={paleSteel} />
      <Circle cx={28} cy={24.5} r={4} fill={charcoal} />
      <Path d="M23 41.5h10" stroke={accent} strokeWidth={1.8} />
    </G>
  ),
  classT: (
    <G>
      <Rect x={4} y={23} width={48} height={10} rx={2} fill={steel} />
      <Path d="M9 28h.1M47 28h.1" stroke={backdrop} strokeWidth={4.5} />
      <Rect x={14} y={17} width={28} height={22} rx={3.5} fill={accentDeep} />
      <Rect x={19} y={17.5} width={18} height={21} fill={white} />
      <Path d="M23.5 23.5h9M28 23.5V33" stroke={red} strokeWidth={2.4} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
