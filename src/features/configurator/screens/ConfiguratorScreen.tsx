import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectSystem } from '@/engine/components/selectSystem';
import type { Project } from '@/engine/project/project.schema';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useCatalogue } from '@/shared/hooks/useCatalogue';

import { ApplianceList } from '../components/ApplianceList';
import { EnergyBar } from '../components/EnergyBar';

export function ConfiguratorScreen({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const projectId = project.id;
  // The bar needs no wiring, which is most of the cost of a full plan.
  const { energy, system } = selectSystem(project, useCatalogue());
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
          energy={energy}
          batteryAh={system.bank.capacityAh}
          onOpenResults={() => navigation.navigate('Results', { projectId })}
        />
      }
    >
      {/* The key resets the filter and the scroll offset, which brings a new appliance into view. */}
      <ApplianceList key={newestCustomId} project={project} onAddAppliance={openApplianceForm} />
    </Screen>
  );
}
