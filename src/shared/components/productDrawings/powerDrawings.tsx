import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/lib/theme';

const { blue, charcoal, mint, navy, orange, paleBlue, paleSteel, red, steel } = illustrationColors;
const { accent, accentDeep, white } = colors;

export const POWER_DRAWINGS = {
  battery: (
    <G>
      <Rect x={14} y={12} width={7} height={6} rx={1.5} fill={red} />
      <Rect x={35} y={12} width={7} height={6} rx={1.5} fill={charcoal} />
      <Rect x={9} y={19} width={38} height={25} rx={3.5} fill={blue} />
      <Path d="M40 22h7v18.5a3.5 3.5 0 0 1-3.5 3.5H40z" fill={navy} opacity={0.18} />
      <Rect x={8} y={16} width={40} height={7} rx={2.5} fill={navy} />
      <Path d="M30 26l-7 8.5h4.5L26 41l7-8.5h-4.5z" fill={accent} />
    </G>
  ),
  bms: (
    <G>
      <Path d="M6 21h44M6 35h44" stroke={steel} strokeWidth={5} />
      <Rect x={11} y={12} width={34} height={32} rx={4} fill={blue} />
      <Path d="M28 18l8 3v6c0 5-3.5 8.5-8 10.5-4.5-2-8-5.5-8-10.5v-6z" fill={white} />
      <Path d="M24.5 27.5l2.5 2.5 4.5-5" stroke={blue} strokeWidth={2} />
      <Circle cx={40} cy={17} r={1.5} fill={accent} />
    </G>
  ),
  inverter: (
    <G>
      <Rect x={6} y={19} width={44} height={19} rx={2.5} fill={navy} />
      <Rect x={10} y={15} width={36} height={27} rx={4} fill={blue} />
      <Path d="M17 27c3.5-9 7.5-9 11 0s7.5 9 11 0" stroke={white} strokeWidth={2.2} />
      <Path d="M15 37.5h9" stroke={orange} strokeWidth={1.8} />
      <Circle cx={41} cy={20} r={1.5} fill={accent} />
    </G>
  ),
  inverterCharger: (
    <G>
      <Path d="M23 46v4" stroke={red} strokeWidth={3} />
      <Path d="M33 46v4" stroke={charcoal} strokeWidth={3} />
      <Rect x={14} y={7} width={28} height={40} rx={4.5} fill={blue} />
      <Path d="M14 38h28v4.5a4.5 4.5 0 0 1-4.5 4.5h-19a4.5 4.5 0 0 1-4.5-4.5z" fill={navy} />
      <Path d="M19.5 20c2.8-7 5.7-7 8.5 0s5.7 7 8.5 0" stroke={white} strokeWidth={2.2} />
      <Circle cx={25} cy={32} r={1.6} fill={accent} />
      <Circle cx={31} cy={32} r={1.6} fill={mint} />
    </G>
  ),
  shunt: (
    <G>
      <Rect x={7} y={33} width={42} height={8} rx={2.5} fill={charcoal} />
      <Path d="M14 17v8M42 17v8" stroke={steel} strokeWidth={4} />
      <Rect x={9} y={24} width={38} height={10} rx={1.5} fill={accentDeep} />
      <Path d="M10.5 22h7M38.5 22h7" stroke={charcoal} strokeWidth={2.5} />
      <Rect x={20} y={16} width={16} height={22} rx={3} fill={blue} />
      <Path d="M24.5 24l7 6-3.5 3V21l3.5 3-7 6" stroke={white} strokeWidth={1.4} />
    </G>
  ),
  shuntWithDisplay: (
    <G>
      <Circle cx={28} cy={28} r={20} fill={steel} />
      <Circle cx={28} cy={28} r={17.5} fill={navy} />
      <Rect x={16} y={20} width={24} height={12} rx={2.5} fill={paleBlue} />
      <Path d="M21 24v4M25.5 24v4M30 24v4" stroke={navy} strokeWidth={2.6} />
      <Path d="M34.5 24v4" stroke={white} strokeWidth={2.6} />
      <Path d="M21 37.5h2M27 37.5h2M33 37.5h2" stroke={paleSteel} strokeWidth={2.6} />
    </G>
  ),
  controller: (
    <G>
      <Path d="M15 16h4M26 16h4M37 16h4" stroke={charcoal} strokeWidth={4} />
      <Path d="M14 40h11M31 40h11" stroke={mint} strokeWidth={4} />
      <Rect x={7} y={17} width={42} height={22} rx={4} fill={blue} />
      <Path d="M20.5 25.5a11 11 0 0 1 15 0M24 29.5a6 6 0 0 1 8 0" stroke={white} strokeWidth={2} />
      <Circle cx={28} cy={33.5} r={1.7} fill={accent} />
    </G>
  ),
  touchscreen: (
    <G>
      <Rect x={6} y={13} width={44} height={30} rx={4.5} fill={charcoal} />
      <Rect x={9} y={16} width={38} height={24} rx={2} fill={navy} />
      <Circle cx={20} cy={28} r={6.5} stroke={blue} strokeWidth={2.6} />
      <Path d="M20 21.5a6.5 6.5 0 1 1-6.5 6.5" stroke={accent} strokeWidth={2.6} />
      <Path d="M33 34v-4M37.5 34V22M42 34v-8" stroke={paleBlue} strokeWidth={2.6} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
