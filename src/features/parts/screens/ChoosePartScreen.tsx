import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { type Adequacy, listAlternatives } from '@/engine/alternatives/listAlternatives';
import { MAIN_ROLE_LABELS } from '@/engine/project/labels';
import type { MainRole } from '@/engine/project/partChoice.schema';
import type { Project } from '@/engine/project/project.schema';
import { applyChanges } from '@/engine/project/projectChange';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { formatItemName } from '@/shared/utils/formatItemName';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';

import { AlternativeCard } from '../components/AlternativeCard';

const ADEQUACY_GROUPS: { adequacy: Adequacy; label: string }[] = [
  { adequacy: 'adequate', label: 'Suits your plan' },
  { adequacy: 'limited', label: 'Works, with limits' },
  { adequacy: 'unsafe', label: 'Not safe in this plan' },
];

export function ChoosePartScreen({
  project,
  role,
}: {
  project: Project;
  role: MainRole;
}): ReactElement {
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const alternatives = useMemo(
    () => listAlternatives(project, catalogue, role),
    [project, catalogue, role],
  );
  const [selectedSku, setSelectedSku] = useState<string>();
  const selected = alternatives.find(({ item, isCurrent }) =>
    selectedSku ? item.sku === selectedSku : isCurrent,
  );
  const groups = ADEQUACY_GROUPS.map(({ adequacy, label }) => ({
    label,
    members: alternatives.filter((alternative) => alternative.adequacy === adequacy),
  })).filter(({ members }) => members.length > 0);
  const header = (
    <ScreenHeader variant="modal" title="Choose another" subtitle={MAIN_ROLE_LABELS[role]} />
  );

  function applySelection(): void {
    if (selected && !selected.isCurrent) {
      updateProjectWithUndo(
        project.id,
        (current) => applyChanges(current, selected.changes),
        `Your plan now uses ${formatItemName(selected)}.`,
      );
    }
    navigation.goBack();
  }

  if (alternatives.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="swap-horizontal"
          title="Nothing in our range fits"
          message="None of these parts can go in this van as it is planned."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <Button
            label={selected?.adequacy === 'unsafe' ? 'Use it anyway' : 'Use this part'}
            disabled={!selected}
            onPress={applySelection}
          />
        </BottomBar>
      }
    >
      <AppText color="secondary">
        Each price is the change to your whole list, fuses and fittings included.
      </AppText>
      {groups.map(({ label, members }) => (
        <View key={label} role="radiogroup" aria-label={label} style={layout.stack}>
          <SectionLabel label={label} />
          {members.map((alternative) => (
            <AlternativeCard
              key={alternative.item.sku}
              alternative={alternative}
              isSelected={alternative === selected}
              onPress={() => setSelectedSku(alternative.item.sku)}
            />
          ))}
        </View>
      ))}
    </Screen>
  );
}
