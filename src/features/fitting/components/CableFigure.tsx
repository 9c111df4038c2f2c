import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type CableEnd, getCableEnds } from '@/engine/fitting/cableEnds';
import { getWireStyle } from '@/engine/schematic/wireStyle';
import { describeTermination } from '@/engine/wiring/cableText';
import type { Cable } from '@/engine/wiring/wiring.types';
import { drawingPalette, layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { CableLabel } from '@/shared/components/CableLabel';
import { Card } from '@/shared/components/Card';

import { TerminationDrawing } from './TerminationDrawing';

/** Above this, two terminal names side by side would break inside a word. */
const MAX_ROW_FONT_SCALE = 1.3;

function EndText({ end, align }: { end: CableEnd; align: 'left' | 'right' }): ReactElement {
  return (
    <View accessible style={[styles.end, align === 'right' && styles.rightEnd]}>
      <AppText variant="caption" color="secondary" align={align}>
        {describeTermination(end.termination)}
      </AppText>
      <AppText variant="bodyStrong" align={align} style={styles.name}>
        {end.name}
      </AppText>
      <Badge
        label={
          end.terminal.marking.length > 1
            ? end.terminal.marking
            : `${end.terminal.marking} terminal`
        }
        tone="neutral"
      />
    </View>
  );
}

/** Draws a cable with its two terminations, above the terminal that each one goes to. */
export function CableFigure({ cable, summary }: { cable: Cable; summary: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { from, to } = getCableEnds(cable);
  const color = drawingPalette.wires[getWireStyle(cable)];
  const insulation = <View style={[styles.insulation, { backgroundColor: color }]} />;

  return (
    <Card variant="highlighted">
      <AppText variant="title" align="center">
        {summary}
      </AppText>
      {Array.from({ length: cable.conductorCount }, (_, index) => (
        <View key={index} aria-hidden={index > 0} style={styles.conductor}>
          <TerminationDrawing kind={from.termination.kind} sleeveColor={color} />
          {insulation}
          <CableLabel cable={cable} />
          {insulation}
          <View style={styles.mirrored}>
            <TerminationDrawing kind={to.termination.kind} sleeveColor={color} />
          </View>
        </View>
      ))}
      <View style={fontScale > MAX_ROW_FONT_SCALE ? layout.stack : styles.ends}>
        <EndText end={from} align="left" />
        <EndText end={to} align="right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  conductor: { flexDirection: 'row', alignItems: 'center' },
  // The overlap hides the seam at fractional pixel positions.
  insulation: { flex: 1, height: 10, marginHorizontal: -1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  ends: { flexDirection: 'row', gap: spacing.sm },
  end: { flexGrow: 1, flexShrink: 1, minWidth: '40%', gap: spacing.xs },
  rightEnd: { alignItems: 'flex-end' },
  name: { maxWidth: '100%' },
});
