import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { AppText } from './AppText';

interface StepHeadingProps {
  title: string;
  explanation?: string;
}

export function StepHeading({ title, explanation }: StepHeadingProps): ReactElement {
  // A step change is not a navigation event, so screen readers do not report it themselves.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {explanation ? <AppText color="muted">{explanation}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
