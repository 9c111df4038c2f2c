import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OrderResponse } from '@/lib/generated/api';
import { colors, layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { formatDateTime } from '@/shared/utils/formatDate';

import { listMilestones } from '../utils/milestones';

const MARKER_SIZE = 24;
const CONNECTOR_WIDTH = 2;

export function OrderTimeline({ order }: { order: OrderResponse }): ReactElement {
  return (
    <View role="list">
      {listMilestones(order).map(({ name, timestamp }, index) => (
        <View
          key={name}
          accessible
          role="listitem"
          aria-label={`${name}: ${timestamp ? formatDateTime(timestamp) : 'not yet'}`}
        >
          {index > 0 && <View style={[styles.connector, timestamp !== null && styles.reached]} />}
          <View style={layout.row}>
            <View style={[styles.marker, timestamp !== null && styles.reached]}>
              {timestamp !== null && <Icon name="checkmark" size={14} />}
            </View>
            <View style={[layout.rowBetween, layout.fill]}>
              <AppText variant="bodyStrong" color={timestamp ? 'primary' : 'muted'}>
                {name}
              </AppText>
              {timestamp !== null && (
                <AppText variant="caption" color="muted">
                  {formatDateTime(timestamp)}
                </AppText>
              )}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  connector: {
    width: CONNECTOR_WIDTH,
    height: spacing.lg,
    marginLeft: (MARKER_SIZE - CONNECTOR_WIDTH) / 2,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.accent },
});
