import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LayoutPosition } from '@/engine/project/project.schema';
import type { FloorPlan } from '@/engine/vanLayout/floorPlan';
import { spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';

const STEP_M = 0.25;
const INITIAL_POSITION = { x: 0.5, y: 0.75 };

const DIRECTIONS = [
  { icon: 'arrow-back', label: 'Move left', across: -1, along: 0 },
  { icon: 'arrow-up', label: 'Move towards the front', across: 0, along: -1 },
  { icon: 'arrow-down', label: 'Move towards the rear', across: 0, along: 1 },
  { icon: 'arrow-forward', label: 'Move right', across: 1, along: 0 },
] as const;

interface MoveButtonsProps {
  floorPlan: FloorPlan;
  position: LayoutPosition | null;
  onMove: (position: LayoutPosition) => void;
}

/** The alternative to dragging. */
export function MoveButtons({ floorPlan, position, onMove }: MoveButtonsProps): ReactElement {
  if (!position) {
    return (
      <Button label="Put in the van" size="compact" onPress={() => onMove(INITIAL_POSITION)} />
    );
  }
  return (
    <View style={styles.row}>
      {DIRECTIONS.map(({ icon, label, across, along }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          variant="recessed"
          onPress={() =>
            onMove({
              x: position.x + (across * STEP_M) / floorPlan.widthM,
              y: position.y + (along * STEP_M) / floorPlan.lengthM,
            })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
