import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { DEFAULT_APPLIANCES } from '@/engine/appliances/standardAppliances';
import type { Appliance } from '@/engine/project/appliance.schema';
import type { Project } from '@/engine/project/project.schema';
import { createId } from '@/lib/createId';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { DiscardChangesSheet } from '@/shared/components/DiscardChangesSheet';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import {
  type ApplianceFormOutput,
  applianceFormSchema,
  createApplianceInput,
  EMPTY_APPLIANCE_INPUT,
} from '../schemas/applianceForm.schema';
import { removeAppliance, saveAppliance } from '../utils/applianceActions';
import { ApplianceFields } from './ApplianceFields';
import { EnergyPreview } from './EnergyPreview';

interface ApplianceFormProps {
  project: Project;
  /** Undefined adds a custom appliance. */
  appliance: Appliance | undefined;
}

function getSubmitLabel(appliance: Appliance | undefined): string {
  if (!appliance) return 'Add appliance';
  return appliance.enabled ? 'Save' : 'Save and switch on';
}

export function ApplianceForm({ project, appliance }: ApplianceFormProps): ReactElement {
  const navigation = useNavigation();
  const [applianceId] = useState(() => appliance?.id ?? createId());
  const typicalAppliance = DEFAULT_APPLIANCES[project.climate].get(applianceId);
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(applianceFormSchema),
    defaultValues: appliance ? createApplianceInput(appliance) : EMPTY_APPLIANCE_INPUT,
  });
  const guard = useDiscardGuard(useFormState({ control }).isDirty);

  function closeForm(): void {
    guard.allowLeaving();
    navigation.goBack();
  }

  function submitForm(fields: ApplianceFormOutput): void {
    if (saveAppliance(project, { ...fields, id: applianceId, enabled: true })) closeForm();
  }

  const deleteButton = appliance?.custom && (
    <IconButton
      icon="trash-outline"
      label="Delete appliance"
      onPress={() => {
        removeAppliance(project.id, appliance);
        closeForm();
      }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="modal"
          title={appliance?.name ?? 'Custom appliance'}
          trailing={deleteButton}
        />
      }
      footer={
        <BottomBar>
          <Button label={getSubmitLabel(appliance)} onPress={handleSubmit(submitForm)} />
        </BottomBar>
      }
    >
      <EnergyPreview applianceId={applianceId} control={control} />
      <ApplianceFields control={control} setValue={setValue} isCustom={!typicalAppliance} />
      {typicalAppliance && (
        <Button
          label="Reset to typical figures"
          variant="text"
          icon="refresh"
          onPress={() => reset(createApplianceInput(typicalAppliance), { keepDefaultValues: true })}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
