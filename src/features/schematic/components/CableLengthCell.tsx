import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLength } from '@/engine/format';
import { isLengthEstimated } from '@/engine/schematic/cableTable';
import type { Cable } from '@/engine/wiring/wiring.types';
import { radii, sizes, spacing, tones } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import { describeLengthAction } from '../utils/cableDescription';

interface CableLengthCellProps {
  cable: Cable;
  onEditLength: (runId: string) => void;
}

export function CableLengthCell({ cable, onEditLength }: CableLengthCellProps): ReactElement {
  const { runId } = cable;
  const length = <AppText variant="caption">{formatLength(cable.lengthM)}</AppText>;
  if (!runId) {
    return <View style={styles.cell}>{length}</View>;
  }
  const isConfirmed = !isLengthEstimated(cable) && !cable.fault;
  const tone = isConfirmed ? 'success' : 'accent';

  return (
    <PressableScale
      role="button"
      aria-label={describeLengthAction(cable)}
      onPress={() => onEditLength(runId)}
      style={[styles.cell, { backgroundColor: tones[tone].background }]}
    >
      {length}
      <Icon name={isConfirmed ? 'checkmark' : 'create-outline'} size={13} color={tone} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 50,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.control,
  },
});
