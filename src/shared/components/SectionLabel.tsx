import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';

import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="muted">
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.rowBetween, paddingTop: spacing.xs },
});
