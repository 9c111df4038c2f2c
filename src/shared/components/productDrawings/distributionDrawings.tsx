import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/lib/theme';

const { blue, charcoal, mint, navy, orange, paleBlue, paleSteel, red, steel } = illustrationColors;
const { accent, accentDeep, white } = colors;

export const DISTRIBUTION_DRAWINGS = {
  fuseHolder: (
    <G>
      <Path d="M5 28h46" stroke={red} strokeWidth={5} />
      <Rect x={10} y={18} width={36} height={20} rx={5} fill={charcoal} />
      <Path d="M17.5 28h21" stroke={steel} strokeWidth={7} />
      <Path d="M17.5 28h.1M38.5 28h.1" stroke={white} strokeWidth={3.2} />
      <Rect x={23} y={22.5} width={10} height={11} rx={2} fill={accent} />
    </G>
  ),
  fuseBox: (
    <G>
      <Path d="M28 8v40" stroke={steel} strokeWidth={5} />
      <Rect x={13} y={10} width={30} height={36} rx={4.5} fill={charcoal} />
      <Path d="M19 17.5h5M32 31.5h5" stroke={red} strokeWidth={3.6} />
      <Path d="M32 17.5h5M19 38.5h5" stroke={paleBlue} strokeWidth={3.6} />
      <Path d="M19 24.5h5M32 38.5h5" stroke={accent} strokeWidth={3.6} />
      <Path d="M32 24.5h5M19 31.5h5" stroke={mint} strokeWidth={3.6} />
    </G>
  ),
  distributor: (
    <G>
      <Path d="M6 20h44M6 31h44" stroke={steel} strokeWidth={4} />
      <Path d="M16 37v7M32 37v7" stroke={red} strokeWidth={3.5} />
      <Path d="M24 37v7M40 37v7" stroke={charcoal} strokeWidth={3.5} />
      <Rect x={9} y={13} width={38} height={25} rx={4} fill={blue} />
      <Path d="M15 19.5h26" stroke={orange} strokeWidth={1.8} />
      <Path d="M16 27v5M24 27v5M32 27v5M40 27v5" stroke={white} strokeWidth={2.6} />
    </G>
  ),
  busbar: (
    <G>
      <Rect x={6} y={31} width={44} height={9} rx={3} fill={charcoal} />
      <Path d="M14.5 18v9M23.5 18v9M32.5 18v9M41.5 18v9" stroke={steel} strokeWidth={3.2} />
      <Rect x={9} y={26.5} width={38} height={5} rx={1} fill={accentDeep} />
      <Path d="M12.5 25h4M21.5 25h4M30.5 25h4M39.5 25h4" stroke={navy} strokeWidth={3} />
    </G>
  ),
  batterySwitch: (
    <G>
      <Rect x={10} y={10} width={36} height={36} rx={7} fill={charcoal} />
      <Circle cx={28} cy={28} r={13.5} fill={red} />
      <Path d="M28 20.5V28M23.5 23.5a6.8 6.8 0 1 0 9 0" stroke={white} strokeWidth={2.2} />
      <Path d="M15 15h.1M41 15h.1M15 41h.1M41 41h.1" stroke={steel} strokeWidth={2.6} />
    </G>
  ),
  consumerUnit: (
    <G>
      <Rect
        x={8}
        y={12}
        width={40}
        height={32}
        rx={4.5}
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Rect x={12.5} y={19} width={31} height={18} rx={2} fill={paleSteel} />
      <Path d="M17 31h7" stroke={red} strokeWidth={4} />
      <Circle cx={20.5} cy={24} r={2} fill={accentDeep} />
      <Path d="M32 24.5v7M38.5 24.5v7" stroke={navy} strokeWidth={3.6} />
    </G>
  ),
  hookupInlet: (
    <G>
      <Rect
        x={10}
        y={10}
        width={36}
        height={36}
        rx={7}
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Circle cx={28} cy={28} r={13} fill={blue} />
      <Circle cx={28} cy={28} r={9.5} fill={navy} />
      <Path d="M24 25.5h.1M32 25.5h.1M28 32.5h.1" stroke={accent} strokeWidth={3.6} />
    </G>
  ),
  hookupLead: (
    <G>
      <Circle cx={24} cy={25} r={14} stroke={orange} strokeWidth={3} />
      <Path d="M33.5 25a9.5 9.5 0 1 0-19 0c0 11 8 17 20 17" stroke={orange} strokeWidth={3} />
      <Rect x={32} y={38} width={11} height={8} rx={2.5} fill={navy} />
      <Rect x={39} y={36} width={10} height={12} rx={2.5} fill={blue} />
    </G>
  ),
  socket: (
    <G>
      <Rect
        x={10}
        y={10}
        width={36}
        height={36}
        rx={6}
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Path d="M27 21v5M18.5 35h4M31.5 35h4" stroke={charcoal} strokeWidth={3.2} />
      <Rect x={36} y={15} width={5} height={8} rx={1.5} fill={red} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
