import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { ApplianceList } from '../components/ApplianceList';
import { EnergyBar } from '../components/EnergyBar';

export function ConfiguratorScreen({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const projectId = project.id;
  // Fixed at mount, so that a toggled row does not move to another section.
  const [pinnedIds] = useState(() =>
    project.appliances.filter(({ enabled }) => enabled).map(({ id }) => id),
  );
  const newestCustomId = project.appliances.filter(({ custom }) => custom).at(-1)?.id;

  function openApplianceForm(): void {
    navigation.navigate('ApplianceForm', { projectId });
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Appliances and tiers"
          trailing={<IconButton icon="add" label="New appliance" onPress={openApplianceForm} />}
        />
      }
      footer={
        <EnergyBar
          projectId={projectId}
          onOpenResults={() => navigation.navigate('Results', { projectId })}
        />
      }
    >
      {/* The key resets the filter and the scroll offset, which brings a new appliance into view. */}
      <ApplianceList
        key={newestCustomId}
        projectId={projectId}
        pinnedIds={pinnedIds}
        onAddAppliance={openApplianceForm}
      />
    </Screen>
  );
}
