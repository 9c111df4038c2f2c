import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/lib/theme';

const { backdrop, blue, charcoal, navy, red, sand, steel } = illustrationColors;
const { accent, white } = colors;

export const CABLE_DRAWINGS = {
  lead: (
    <G>
      <Path d="M14 22v15a7 7 0 0 0 14 0V19a7 7 0 0 1 14 0v15" stroke={blue} strokeWidth={3} />
      <Rect x={11} y={9} width={6} height={6} rx={1} fill={steel} />
      <Rect x={9.5} y={13} width={9} height={11} rx={2} fill={navy} />
      <Rect x={39} y={41} width={6} height={6} rx={1} fill={steel} />
      <Rect x={37.5} y={32} width={9} height={11} rx={2} fill={navy} />
    </G>
  ),
  accessory: (
    <G>
      <Path d="M22 32v5c0 10 20 10 20 0V26" stroke={charcoal} strokeWidth={2.4} />
      <Rect x={11} y={10} width={22} height={25} rx={4} fill={blue} />
      <Path d="M17 28h10" stroke={white} strokeWidth={2} />
      <Circle cx={22} cy={19} r={2.4} fill={accent} />
      <Rect x={39.5} y={15} width={5} height={6} rx={1} fill={steel} />
      <Rect x={38} y={19} width={8} height={10} rx={2} fill={navy} />
    </G>
  ),
  cable: (
    <G>
      <Path
        d="M17 18h22M17 23h22M17 28h22M17 33h22M17 38h27c4 0 5-3 5-7"
        stroke={red}
        strokeWidth={4}
      />
      <Path d="M12 12.5h32M12 43.5h32" stroke={sand} strokeWidth={5} />
    </G>
  ),
  termination: (
    <G>
      <Path d="M11 45l9-9" stroke={red} strokeWidth={7} />
      <Path d="M25 31l9-9" stroke={steel} strokeWidth={9} />
      <Path d="M19 37l6-6" stroke={charcoal} strokeWidth={10.5} strokeLinecap="square" />
      <Circle cx={37} cy={19} r={9.5} fill={steel} />
      <Circle cx={37} cy={19} r={4.5} fill={backdrop} />
    </G>
  ),
  heatShrink: (
    <G>
      <Path d="M13 34l20-20" stroke={red} strokeWidth={10} />
      <Path d="M23 43l20-20" stroke={charcoal} strokeWidth={10} />
      <Path d="M13 34h.1M23 43h.1" stroke={backdrop} strokeWidth={6} />
    </G>
  ),
  kitService: (
    <G>
      <Path d="M13 19c0 26 30 26 30 0" stroke={red} strokeWidth={4.5} />
      <Circle cx={13} cy={14} r={4} stroke={steel} strokeWidth={3} />
      <Circle cx={43} cy={14} r={4} stroke={steel} strokeWidth={3} />
      <Rect x={20} y={33.5} width={16} height={10} rx={2.5} fill={accent} />
      <Path d="M24.5 38.5h7" stroke={charcoal} strokeWidth={1.8} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
