import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSystem } from '@/engine/components/selectSystem';
import { formatNumber } from '@/engine/format';
import type { TextColor } from '@/lib/theme';
import { AnimatedNumber } from '@/shared/components/AnimatedNumber';
import { AppText } from '@/shared/components/AppText';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { useChangeAnnouncement } from '@/shared/hooks/useChangeAnnouncement';
import { useProject } from '@/stores/projectStore';

interface LiveFigureProps {
  value: number;
  unit: string;
  caption: string;
  color: TextColor;
}

function LiveFigure({ value, unit, caption, color }: LiveFigureProps): ReactElement {
  return (
    <View
      accessible
      role="status"
      style={styles.column}
      aria-label={`${formatNumber(value)} ${unit} ${caption}`}
    >
      <View style={styles.figure}>
        <AnimatedNumber value={value} variant="figure" color={color} />
        <AppText variant="captionStrong" color="inverseMuted">
          {` ${unit}`}
        </AppText>
      </View>
      <AppText variant="caption" color="inverseMuted">
        {caption}
      </AppText>
    </View>
  );
}

export function EnergyFigures({ projectId }: { projectId: string }): ReactElement {
  const catalogue = useCatalogue();
  const project = useProject(projectId);
  // The figures need no wiring, which is most of the cost of a full plan.
  const { dailyWh, batteryAh } = project
    ? selectSystem(project, catalogue).sizing
    : { dailyWh: 0, batteryAh: 0 };
  useChangeAnnouncement(
    `${formatNumber(dailyWh)} Wh each day, ${formatNumber(batteryAh)} Ah battery`,
  );

  return (
    <>
      <LiveFigure value={dailyWh} unit="Wh" caption="each day" color="inverse" />
      <LiveFigure value={batteryAh} unit="Ah" caption="battery" color="inverseAccent" />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 2 },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
});
