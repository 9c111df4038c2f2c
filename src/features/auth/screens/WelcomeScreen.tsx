import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Logo } from '@/shared/components/Logo';
import { Screen } from '@/shared/components/Screen';
import { VanScene } from '@/shared/components/VanScene';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';

import { EmailForm } from '../components/EmailForm';
import { GuestButton } from '../components/GuestButton';

/** Fits the logo and the van. On a short screen the sky extends behind the logo. */
const MIN_HERO_HEIGHT_RATIO = 0.58;

export function WelcomeScreen(): ReactElement {
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen contentStyle={styles.content}>
      <View style={[styles.hero, { minHeight: width * MIN_HERO_HEIGHT_RATIO }]}>
        <View style={styles.scene}>
          <VanScene />
        </View>
        <Logo />
      </View>
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          {'Your van’s electrics,\nworked out.'}
        </AppText>
        <AppText variant={isShortWindow ? 'caption' : 'body'} color="muted">
          Six questions. The right battery, solar and every cable, sized for how you travel.
        </AppText>
      </View>
      <EmailForm />
      <GuestButton variant="secondary" />
      <AppText variant="caption" color="muted" align="center">
        Free to plan. No ads, no subscription.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  hero: { flexGrow: 1 },
  scene: { position: 'absolute', right: 0, bottom: -spacing.md, left: 0 },
  introduction: { gap: spacing.sm, paddingBottom: spacing.xs },
});
