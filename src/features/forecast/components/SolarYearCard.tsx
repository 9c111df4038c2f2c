import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Month } from '@/engine/forecast/calendar';
import { describeSolarYear, type SolarMonth } from '@/engine/forecast/solarYear';
import { formatNumber } from '@/engine/format';
import { colors, layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

const PLOT_HEIGHT = 100;
const BAR_GAP = 6;
const LINE_WIDTH = 1.5;

interface SolarYearCardProps {
  solarYear: readonly SolarMonth[];
  dailyUseWh: number;
  selectedMonth: Month;
}

function DashedLine({ width }: { width: number | '100%' }): ReactElement {
  return (
    <Svg width={width} height={LINE_WIDTH}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.text}
        strokeWidth={LINE_WIDTH}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}

export function SolarYearCard({
  solarYear,
  dailyUseWh,
  selectedMonth,
}: SolarYearCardProps): ReactElement {
  const scale = PLOT_HEIGHT / Math.max(1, dailyUseWh, ...solarYear.map(({ solarWh }) => solarWh));
  const selectedWh = solarYear.find(({ month }) => month === selectedMonth)?.solarWh ?? 0;

  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          Solar through the year
        </AppText>
        <AppText variant="caption" color="muted">
          {describeSolarYear(solarYear)}
        </AppText>
      </View>
      <View style={styles.columns}>
        {solarYear.map(({ month, solarWh, coversUse }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${month}: ${formatNumber(solarWh)} Wh of solar a day`}
            style={styles.column}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  coversUse && styles.coveredBar,
                  month === selectedMonth && styles.selectedBar,
                  { height: solarWh * scale },
                ]}
              />
            </View>
            <AppText variant="small" color="muted" align="center" maxFontSizeMultiplier={1.2}>
              {month[0]}
            </AppText>
          </View>
        ))}
        <View style={[styles.useLine, { top: PLOT_HEIGHT - dailyUseWh * scale }]}>
          <DashedLine width="100%" />
        </View>
      </View>
      <View style={layout.rowBetween}>
        <View style={styles.legendEntry}>
          <DashedLine width={18} />
          <AppText variant="caption" color="secondary">
            Daily use {formatNumber(dailyUseWh)} Wh
          </AppText>
        </View>
        <View style={styles.legendEntry}>
          <View style={[styles.swatch, styles.selectedBar]} />
          <AppText variant="caption" color="secondary">
            {selectedMonth} {formatNumber(selectedWh)} Wh
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: BAR_GAP },
  column: { flex: 1, gap: spacing.xs },
  track: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: 2, borderRadius: BAR_GAP, backgroundColor: colors.track },
  coveredBar: { backgroundColor: colors.accent },
  selectedBar: { backgroundColor: colors.text },
  useLine: { position: 'absolute', left: 0, right: 0 },
  legendEntry: { ...layout.row, gap: BAR_GAP },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
