import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWireStyle } from '@/engine/schematic/wireStyle';
import type { Cable } from '@/engine/wiring/wiring.types';
import { drawingPalette, radii, spacing } from '@/lib/theme';

import { AppText } from './AppText';

/** A cable's label, in the colour that the diagram draws the cable in. */
export function CableLabel({ cable }: { cable: Cable }): ReactElement {
  return (
    <View style={[styles.label, { backgroundColor: drawingPalette.wires[getWireStyle(cable)] }]}>
      <AppText variant="small" color="inverse" align="center">
        {cable.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 38, padding: spacing.xs, borderRadius: radii.small },
});
