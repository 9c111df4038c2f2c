import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, tones } from '@/lib/theme';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile, type IconTileTone } from './IconTile';
import { VanIllustration } from './VanIllustration';
import { VanScene } from './VanScene';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without `icon` or `illustration`, the state shows the van in its landscape. */
  icon?: IconName;
  iconTone?: IconTileTone;
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  title,
  message,
  icon,
  iconTone = 'solid',
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const defaultIllustration = isShortWindow ? <VanIllustration width="90%" /> : <VanScene />;
  const ringColor = tones[iconTone === 'solid' ? 'accent' : iconTone].background;

  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.ring, isShortWindow && styles.smallRing, { borderColor: ringColor }]}>
          <IconTile icon={icon} tone={iconTone} size="large" />
        </View>
      ) : (
        (illustration ?? defaultIllustration)
      )}
      <View style={styles.group}>
        <AppText role="heading" variant="figure" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.group}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.md,
  },
  ring: {
    padding: spacing.xl,
    borderWidth: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.card,
  },
  smallRing: { padding: spacing.md, borderWidth: spacing.sm },
  group: { width: '100%', maxWidth: 330, gap: spacing.sm },
});
