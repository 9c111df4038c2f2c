import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Logo } from '@/shared/components/Logo';
import { Screen } from '@/shared/components/Screen';
import { VanScene } from '@/shared/components/VanScene';

import { EmailForm } from '../components/EmailForm';
import { GuestButton } from '../components/GuestButton';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen contentStyle={styles.content}>
      <Logo />
      <View style={styles.scene}>
        <VanScene />
      </View>
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          {'Your van’s electrics,\nworked out.'}
        </AppText>
        <AppText color="muted">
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
  scene: { flexGrow: 1, justifyContent: 'flex-end' },
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
});
