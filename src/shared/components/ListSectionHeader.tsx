import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { SectionLabel } from './SectionLabel';

/** A section label with its own spacing, for a list of `CardSegment` rows, which has no gap. */
export function ListSectionHeader({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
