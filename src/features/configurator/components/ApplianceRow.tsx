import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import {
  type ApplianceChanges,
  editAppliance,
  findAppliance,
} from '@/engine/appliances/applianceEdits';
import { layout } from '@/lib/theme';
import { Toggle } from '@/shared/components/Toggle';
import { updateProject } from '@/stores/projectStore';

import { useProjectSelector } from '../hooks/useProjectSelector';
import { ApplianceSummary } from './ApplianceSummary';
import { ApplianceUsage } from './ApplianceUsage';

interface ApplianceRowProps {
  projectId: string;
  applianceId: string;
}

export function ApplianceRow({ projectId, applianceId }: ApplianceRowProps): ReactElement | null {
  const navigation = useNavigation();
  const appliance = useProjectSelector(projectId, (project) => findAppliance(project, applianceId));
  // The switch and the energy bar paint first. Resizing the row, which moves the list, follows.
  const deferredAppliance = useDeferredValue(appliance);

  function saveChanges(changes: ApplianceChanges): void {
    updateProject(projectId, (project) => editAppliance(project, applianceId, changes));
  }

  if (!appliance || !deferredAppliance) return null;
  return (
    <>
      <View style={layout.row}>
        <ApplianceSummary
          appliance={deferredAppliance}
          onPress={() => navigation.navigate('ApplianceForm', { projectId, applianceId })}
        />
        <Toggle
          label={appliance.name}
          value={appliance.enabled}
          onChange={(enabled) => saveChanges({ enabled })}
        />
      </View>
      {deferredAppliance.enabled && (
        <ApplianceUsage
          appliance={deferredAppliance}
          onChangeHours={(hoursPerDay) => saveChanges({ hoursPerDay })}
        />
      )}
    </>
  );
}
