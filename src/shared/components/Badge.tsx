import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon name={icon} size={11} color={tone} />}
        <AppText variant="small" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill at its content width in a column, without overriding `alignItems`.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
