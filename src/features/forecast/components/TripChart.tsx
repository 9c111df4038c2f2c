import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { RESERVE_FRACTION } from '@/engine/forecast/simulateTrip';
import { colors, layout, spacing, tones } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { useLayoutWidth } from '@/shared/hooks/useLayoutWidth';

const CHART_HEIGHT = 124;
/** Half the height of an axis label, so that each grid line meets the centre of its label. */
const PLOT_INSET = 7;
const PLOT_HEIGHT = CHART_HEIGHT - 2 * PLOT_INSET;
const GRID_FRACTIONS = [1, 0.5, 0];
const MAX_DAY_LABEL_COUNT = 5;

interface TripChartProps {
  stateOfCharge: readonly number[];
  dayCount: number;
  label: string;
}

function getY(fraction: number): number {
  return PLOT_INSET + (1 - fraction) * PLOT_HEIGHT;
}

function DayAxis({ dayCount }: { dayCount: number }): ReactElement {
  const isEveryDayLabelled = dayCount <= MAX_DAY_LABEL_COUNT;
  const days = isEveryDayLabelled
    ? Array.from({ length: dayCount }, (_, index) => index + 1)
    : [1, Math.ceil(dayCount / 2), dayCount];

  return (
    <View
      style={[
        styles.dayAxis,
        { justifyContent: isEveryDayLabelled ? 'space-around' : 'space-between' },
      ]}
    >
      {days.map((day) => (
        <AppText key={day} variant="small" color="muted" maxFontSizeMultiplier={1.2}>
          Day {day}
        </AppText>
      ))}
    </View>
  );
}

export function TripChart({ stateOfCharge, dayCount, label }: TripChartProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const stepWidth = width / (stateOfCharge.length - 1);
  const points = stateOfCharge.map(
    (fraction, index) => `${(index * stepWidth).toFixed(1)} ${getY(fraction).toFixed(1)}`,
  );
  const linePath = `M${points.join('L')}`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.chargeAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AppText key={fraction} variant="small" color="muted" maxFontSizeMultiplier={1.2}>
            {fraction * 100}%
          </AppText>
        ))}
      </View>
      <View style={layout.fill} onLayout={onLayout}>
        <View>
          <Svg width="100%" height={CHART_HEIGHT}>
            <Path d={`${linePath}V${getY(0)}H0Z`} fill={colors.accent} fillOpacity={0.22} />
            <Rect
              y={getY(RESERVE_FRACTION)}
              width={width}
              height={RESERVE_FRACTION * PLOT_HEIGHT}
              fill={tones.error.background}
            />
            {GRID_FRACTIONS.map((fraction) => (
              <Line
                key={fraction}
                x2={width}
                y1={getY(fraction)}
                y2={getY(fraction)}
                stroke={colors.borderStrong}
                strokeOpacity={0.6}
              />
            ))}
            <Path
              d={linePath}
              fill="none"
              stroke={colors.accentDeep}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
          <AppText
            variant="small"
            color="error"
            maxFontSizeMultiplier={1.2}
            style={styles.reserveLabel}
          >
            Reserve
          </AppText>
        </View>
        <DayAxis dayCount={dayCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  chargeAxis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  dayAxis: { flexDirection: 'row' },
  reserveLabel: { position: 'absolute', left: spacing.sm, bottom: PLOT_INSET + spacing.xs },
});
