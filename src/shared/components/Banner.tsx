import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { layout, radii, sizes, spacing, type Tone, tones } from '@/lib/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'bulb-outline',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Makes the whole banner a button. Not for use with `action` or `onDismiss`. */
  onPress?: () => void;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({
  tone,
  message,
  title,
  icon,
  onPress,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const isAlert = tone === 'error' && !onPress;

  // VoiceOver does not announce the `alert` role by itself.
  useEffect(() => {
    if (isAlert)
      AccessibilityInfo.announceForAccessibility(title ? `${title} ${message}` : message);
  }, [isAlert, title, message]);

  const style = [styles.banner, { backgroundColor: tones[tone].background }];
  const content = (
    <View style={styles.content}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant={title ? 'caption' : 'captionStrong'} color={tone}>
          {message}
        </AppText>
        {action && <Button {...action} variant="secondary" size="compact" style={styles.action} />}
      </View>
    </View>
  );

  if (onPress) {
    return (
      <PressableScale role="button" onPress={() => onPress()} style={style}>
        {content}
        <Icon name="chevron-forward" size={16} color={tone} />
      </PressableScale>
    );
  }
  return (
    <View role={isAlert ? 'alert' : 'status'} style={style}>
      {content}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm, borderWidth: 0 },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.md },
});
