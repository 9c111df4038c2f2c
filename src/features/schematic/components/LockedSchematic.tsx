import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '@/engine/format';
import type { Plan } from '@/engine/plan.types';
import { radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';
import { OFFLINE_ORDERING_MESSAGE } from '@/shared/utils/offlineMessage';

import { BlurredPreview } from './BlurredPreview';
import { MeasuredCanvas } from './MeasuredCanvas';

/** Keeps the header and the button on a small screen. Larger text scrolls. */
const MAX_PROMPT_HEIGHT_FRACTION = 0.5;

export function LockedSchematic({
  projectId,
  plan,
}: {
  projectId: string;
  plan: Plan;
}): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const maxHeight = useWindowDimensions().height * MAX_PROMPT_HEIGHT_FRACTION;

  const orderPrompt = (
    <BottomBar rounded>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} style={{ maxHeight }}>
        <View style={styles.prompt}>
          {isOnline && !isShortWindow && <IconTile icon="lock-closed" tone="solid" />}
          <AppText role="heading" variant="figure" align="center">
            {formatCount(plan.cables.length, 'cable')}, worked out
          </AppText>
          <AppText color="muted" align="center">
            Order any part for this build, even one fuse, to see every length, gauge and fuse.
          </AppText>
        </View>
        {!isOnline && (
          <Banner tone="warning" icon="cloud-offline-outline" message={OFFLINE_ORDERING_MESSAGE} />
        )}
      </ScrollView>
      <Button
        label="Go to shopping list"
        onPress={() => navigation.navigate('ShoppingList', { projectId }, { pop: true })}
      />
    </BottomBar>
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Schematic" />}
      footer={orderPrompt}
      contentStyle={styles.content}
    >
      <MeasuredCanvas>
        {(viewport) => <BlurredPreview plan={plan} viewport={viewport} />}
      </MeasuredCanvas>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The preview continues behind the prompt's rounded corners.
  content: { marginBottom: -radii.sheet },
  prompt: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
