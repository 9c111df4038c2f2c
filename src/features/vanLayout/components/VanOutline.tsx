import type { ReactElement } from 'react';
import { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/lib/theme';

import type { CanvasGeometry } from '../utils/canvasGeometry';

const WHEEL = { width: 16, height: 52, rx: 6 };
const MIRROR = { width: 20, height: 8, rx: 4 };
const WALL_THICKNESS = 9;
/** The outline is drawn with a cab of this length, then scaled to the geometry's. */
const CAB_LENGTH = 168;

/** The van from above, front first. */
export function VanOutline({ geometry }: { geometry: CanvasGeometry }): ReactElement {
  const { left, top, width } = geometry;
  const scaleY = geometry.cabLength / CAB_LENGTH;
  const length = geometry.length / scaleY;
  const seatWidth = width * 0.27;
  const floor = {
    x: WALL_THICKNESS,
    y: CAB_LENGTH,
    width: width - 2 * WALL_THICKNESS,
    height: length - CAB_LENGTH - WALL_THICKNESS,
    rx: 8,
  };

  return (
    <G transform={`translate(${left} ${top}) scale(1 ${scaleY})`}>
      <Defs>
        <Pattern id="floorGrid" width={16} height={16} patternUnits="userSpaceOnUse">
          <Circle cx={8} cy={8} r={1} fill={colors.borderStrong} />
        </Pattern>
      </Defs>
      {[0, width].map((x) => (
        <G key={x}>
          <Rect x={x - WHEEL.width / 2} y={46} {...WHEEL} fill={illustrationColors.charcoal} />
          <Rect
            x={x - WHEEL.width / 2}
            y={length * 0.72}
            {...WHEEL}
            fill={illustrationColors.charcoal}
          />
          <Rect
            x={x - MIRROR.width / 2 + (x === 0 ? -2 : 2)}
            y={CAB_LENGTH - 56}
            {...MIRROR}
            fill={colors.textSecondary}
          />
        </G>
      ))}
      <Path
        d={`M0 62Q0 0 62 0H${width - 62}Q${width} 0 ${width} 62V${length - 14}q0 14 -14 14H14q-14 0 -14 -14Z`}
        fill={colors.white}
        stroke={colors.borderStrong}
        strokeWidth={2}
      />
      <Path
        transform={`translate(0 ${CAB_LENGTH - 84})`}
        d={`M16 0Q${width / 2} -24 ${width - 16} 0l-8 28Q${width / 2} 10 24 28Z`}
        fill={illustrationColors.navy}
      />
      {[26, width - 26 - seatWidth].map((x) => (
        <Rect
          key={x}
          x={x}
          y={CAB_LENGTH - 47}
          width={seatWidth}
          height={38}
          rx={12}
          fill={illustrationColors.paleSteel}
        />
      ))}
      <Rect {...floor} fill={colors.accentTint} fillOpacity={0.55} />
      <Rect {...floor} fill="url(#floorGrid)" />
    </G>
  );
}
