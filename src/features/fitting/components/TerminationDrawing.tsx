import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Termination } from '@/engine/wiring/wiring.types';
import { illustrationColors } from '@/lib/theme';

const { steel, charcoal, paleSteel } = illustrationColors;

/** Each tip points left, in a 64 × 32 box whose right 22 units are the sleeve. */
const TIPS: Record<Termination['kind'], ReactElement> = {
  lug: (
    <G>
      <Circle cx={15} cy={16} r={10} fill="none" stroke={steel} strokeWidth={8} />
      <Path d="M24 7l10 3h10v12H34l-10 3z" fill={steel} />
    </G>
  ),
  ferrule: (
    <G>
      <Rect x={2} y={12} width={30} height={8} rx={1.5} fill={steel} />
      <Path d="M28 11l5-3h11v16H33l-5-3z" fill={charcoal} />
    </G>
  ),
  reducingPin: <Path d="M2 13.5h19l7-4.5h16v14H28l-7-4.5H2z" fill={steel} />,
  buttSplice: (
    <G>
      <Rect x={1} y={8} width={46} height={16} rx={5} fill={paleSteel} stroke={steel} />
      <Rect x={10} y={12} width={26} height={8} rx={1.5} fill={steel} />
    </G>
  ),
  mc4: (
    <G fill={charcoal}>
      <Rect x={1} y={12} width={18} height={8} rx={2} />
      <Path d="M6 6h16v3H6zM6 23h16v3H6z" />
      <Rect x={16} y={6} width={28} height={20} rx={3} />
    </G>
  ),
  plug: (
    <G>
      <Path d="M2 9h14v4H2zM2 19h14v4H2z" fill={steel} />
      <Rect x={13} y={4} width={31} height={24} rx={6} fill={charcoal} />
    </G>
  ),
};

export function TerminationDrawing({
  kind,
  sleeveColor,
}: {
  kind: Termination['kind'];
  sleeveColor: string;
}): ReactElement {
  return (
    <Svg aria-hidden width={64} height={32} viewBox="0 0 64 32">
      {TIPS[kind]}
      <Rect x={42} y={8} width={22} height={16} rx={3} fill={sleeveColor} />
    </Svg>
  );
}
