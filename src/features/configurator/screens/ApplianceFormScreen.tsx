import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { canAddAppliance, findAppliance } from '@/engine/appliances/applianceEdits';
import type { Project } from '@/engine/project/project.schema';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { ApplianceForm } from '../components/ApplianceForm';
import { APPLIANCE_LIMIT_MESSAGE } from '../utils/applianceActions';

interface ApplianceFormScreenProps {
  project: Project;
  applianceId?: string;
}

export function ApplianceFormScreen({
  project,
  applianceId,
}: ApplianceFormScreenProps): ReactElement {
  const navigation = useNavigation();
  // Fixed at mount, so that neither a sync nor the form's own save replaces the form.
  const [initialProject] = useState(project);
  const appliance = applianceId ? findAppliance(initialProject, applianceId) : undefined;
  const isAvailable = applianceId ? appliance !== undefined : canAddAppliance(initialProject);

  if (isAvailable) return <ApplianceForm project={project} appliance={appliance} />;
  return (
    <Screen header={<ScreenHeader variant="modal" title="Appliance" />}>
      <EmptyState
        icon="flash-off-outline"
        title={applianceId ? 'This appliance has been deleted' : 'This build is full'}
        message={applianceId ? 'You can add it again from your list.' : APPLIANCE_LIMIT_MESSAGE}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
