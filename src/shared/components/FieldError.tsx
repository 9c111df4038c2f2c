import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  // VoiceOver does not announce the `alert` role by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText role="alert" variant="captionStrong" color="error" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
