import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/lib/theme';

const { blue, charcoal, navy, orange, paleSteel, red, slate, steel } = illustrationColors;
const { accent, white } = colors;

export const CHARGING_DRAWINGS = {
  solarPanel: (
    <G>
      <Circle cx={42} cy={15} r={7} fill={accent} />
      <Rect x={7} y={15} width={41} height={30} rx={3} fill={steel} />
      <Rect x={9} y={17} width={37} height={26} rx={1.5} fill={navy} />
      <Path
        d="M18.25 17.5v25M27.5 17.5v25M36.75 17.5v25M9.5 25.7h36M9.5 34.3h36"
        stroke={slate}
        strokeWidth={0.9}
      />
      <Path d="M32 17h9L24 43h-9z" fill={white} opacity={0.13} />
    </G>
  ),
  solarController: (
    <G>
      <Rect x={9} y={14} width={38} height={27} rx={2.5} fill={navy} />
      <Rect x={12} y={10} width={32} height={36} rx={4} fill={blue} />
      <Circle cx={28} cy={24} r={4.2} fill={accent} />
      <Path
        d="M28 15v2M28 31v2M19 24h2M35 24h2M21.6 17.6l1.4 1.4M33 29l1.4 1.4M21.6 30.4L23 29M33 19l1.4-1.4"
        stroke={accent}
        strokeWidth={1.7}
      />
      <Rect x={17} y={39} width={22} height={7} rx={1.5} fill={navy} />
      <Path
        d="M21 42.5h.1M25.7 42.5h.1M30.3 42.5h.1M35 42.5h.1"
        stroke={paleSteel}
        strokeWidth={2.4}
      />
    </G>
  ),
  dcdcCharger: (
    <G>
      <Path d="M16 11v4M22 11v4M28 11v4M34 11v4M40 11v4" stroke={navy} strokeWidth={2.6} />
      <Rect x={10} y={14} width={36} height={30} rx={4} fill={blue} />
      <Path d="M19 26h17M30.5 20.5L36 26l-5.5 5.5" stroke={white} strokeWidth={2.4} />
      <Rect x={17} y={38} width={22} height={7} rx={1.5} fill={navy} />
      <Path d="M22 41.5h.1M28 41.5h.1M34 41.5h.1" stroke={paleSteel} strokeWidth={2.4} />
    </G>
  ),
  mainsCharger: (
    <G>
      <Path d="M28 42v3c0 6 17 6 17-3V30" stroke={charcoal} strokeWidth={2.2} />
      <Rect x={15} y={8} width={25} height={36} rx={4.5} fill={blue} />
      <Path d="M21.5 20h12v4a6 6 0 0 1-12 0z" fill={white} />
      <Path d="M24.5 15.5v4M30.5 15.5v4M27.5 30v3" stroke={white} strokeWidth={2} />
      <Path d="M21 38.5h13" stroke={orange} strokeWidth={1.8} />
    </G>
  ),
  pvIsolator: (
    <G>
      <Rect
        x={13}
        y={9}
        width={30}
        height={38}
        rx={4.5}
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Rect x={17} y={17} width={22} height={22} rx={3} fill={accent} />
      <Circle cx={28} cy={28} r={8} fill={charcoal} />
      <Path d="M28 22.5V28" stroke={white} strokeWidth={2.2} />
    </G>
  ),
  roofGland: (
    <G>
      <Path d="M21 38v9" stroke={red} strokeWidth={3} />
      <Path d="M35 38v9" stroke={charcoal} strokeWidth={3} />
      <Rect x={16.5} y={30} width={9} height={10} rx={2} fill={navy} />
      <Rect x={30.5} y={30} width={9} height={10} rx={2} fill={navy} />
      <Path
        d="M11 32v-6c0-10 7-16 17-16s17 6 17 16v6z"
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Path d="M18 26c0-6 4-10 10-10" stroke={paleSteel} strokeWidth={2} />
    </G>
  ),
  panelMount: (
    <G>
      <Rect x={24} y={14} width={26} height={7} rx={1.5} fill={navy} />
      <Path d="M9 39h17V23.5h17" stroke={steel} strokeWidth={5} />
      <Path d="M15.5 34v11M12 34h7M37 22v7M34 28h6" stroke={charcoal} strokeWidth={2.4} />
    </G>
  ),
  solarConnector: (
    <G>
      <Path d="M7 20h12" stroke={red} strokeWidth={3} />
      <Path d="M37 36h12" stroke={charcoal} strokeWidth={3} />
      <Path d="M36 20h9M11 36h9" stroke={slate} strokeWidth={4.5} />
      <Rect x={16} y={15} width={22} height={10} rx={3} fill={navy} />
      <Rect x={18} y={31} width={22} height={10} rx={3} fill={navy} />
      <Path d="M21 17.5v5M24.5 17.5v5M31.5 33.5v5M35 33.5v5" stroke={slate} strokeWidth={1.3} />
    </G>
  ),
} satisfies Record<string, ReactElement>;
