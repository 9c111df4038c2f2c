import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';

const MEASURING_TIPS = [
  {
    icon: 'git-commit-outline',
    text: 'Lay string along the real route, up walls and around furniture, then measure the string.',
  },
  { icon: 'arrow-forward-outline', text: 'Measure one way only. We add the return cable.' },
  {
    icon: 'add-circle-outline',
    text: 'Add about 20 cm at each end for bends. A cut cable can’t be made longer.',
  },
] as const;

export function MeasuringGuide(): ReactElement {
  return (
    <Card variant="highlighted">
      <AppText role="heading" variant="bodyStrong">
        How to measure
      </AppText>
      {MEASURING_TIPS.map(({ icon, text }) => (
        <View key={icon} style={styles.tip}>
          <Icon name={icon} size={18} color="accent" />
          <AppText variant="caption" color="secondary" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ tip: { flexDirection: 'row', gap: spacing.sm } });
