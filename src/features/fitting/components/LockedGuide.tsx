import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FittingGuide } from '@/engine/fitting/fitting.types';
import { formatCount } from '@/engine/format';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { OFFLINE_ORDERING_MESSAGE } from '@/shared/utils/offlineMessage';

import { PHASE_ICONS } from '../utils/phaseIcons';

/** Shows only the phases and their step counts: a step's text has gauges and fuse ratings. */
export function LockedGuide({
  projectId,
  guide,
}: {
  projectId: string;
  guide: FittingGuide;
}): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const footer = (
    <BottomBar>
      <Button
        label="Go to shopping list"
        onPress={() => navigation.navigate('ShoppingList', { projectId }, { pop: true })}
      />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Fitting guide" />} footer={footer}>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={OFFLINE_ORDERING_MESSAGE} />
      )}
      <Card variant="highlighted" style={styles.prompt}>
        <IconTile icon="lock-closed" tone="solid" size="large" />
        <AppText role="heading" variant="figure" align="center">
          {formatCount(guide.steps.length, 'step')}, written for your van
        </AppText>
        <AppText color="secondary" align="center">
          One cable at a time, with meter checks and your chargers’ settings. Order any part for
          this build, even one fuse, to unlock it with the schematic.
        </AppText>
        <Button
          label="Preview the schematic"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('Schematic', { projectId })}
        />
      </Card>
      <SectionLabel label="What it covers" />
      <ListCard>
        {guide.phases.map(({ id, name, steps }) => (
          <ListRow
            key={id}
            icon={PHASE_ICONS[id]}
            title={name}
            subtitle={formatCount(steps.length, 'step')}
            trailing={<Icon name="lock-closed" size={14} color="muted" />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', paddingVertical: spacing.xl },
});
