import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { Diagnostic } from '@/engine/diagnostic.types';
import { formatLength } from '@/engine/format';
import type { Project } from '@/engine/project/project.schema';
import { clearMeasuredLength, setMeasuredLength } from '@/engine/vanLayout/layoutEdits';
import type { Run } from '@/engine/wiring/wiring.types';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { DiscardChangesSheet } from '@/shared/components/DiscardChangesSheet';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { updateProject } from '@/stores/projectStore';

import { cableLengthSchema } from '../schemas/cableLength.schema';
import { LENGTH_SOURCE_DESCRIPTIONS } from '../utils/lengthSourceText';
import { LengthSourceBadge } from './LengthSourceBadge';
import { MeasuringGuide } from './MeasuringGuide';

interface CableLengthFormProps {
  projectId: string;
  run: Run;
  errors: readonly Diagnostic[];
}

export function CableLengthForm({ projectId, run, errors }: CableLengthFormProps): ReactElement {
  const navigation = useNavigation();
  const isMeasured = run.lengthSource === 'measured';
  // An estimate is not pre-filled, so that one tap cannot record it as a measurement.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cableLengthSchema),
    defaultValues: { lengthM: isMeasured ? String(run.lengthM) : '' },
  });
  const guard = useDiscardGuard(useFormState({ control }).isDirty);

  function saveAndClose(edit: (project: Project) => Project): void {
    updateProject(projectId, edit);
    guard.allowLeaving();
    navigation.goBack();
  }

  const submitLength = handleSubmit(({ lengthM }) =>
    saveAndClose((project) => setMeasuredLength(project, run.id, lengthM)),
  );

  return (
    <Screen
      header={<ScreenHeader title="Cable length" variant="modal" />}
      footer={
        <BottomBar>
          <Button label="Save length" onPress={submitLength} />
        </BottomBar>
      }
    >
      <AppText role="heading" variant="figure">
        {run.name}
      </AppText>
      <View style={layout.row}>
        <AppText color="muted" style={layout.fill}>
          {LENGTH_SOURCE_DESCRIPTIONS[run.lengthSource]}: {formatLength(run.lengthM)}
        </AppText>
        <LengthSourceBadge source={run.lengthSource} />
      </View>
      <FormNumberField
        autoFocus
        control={control}
        name="lengthM"
        label="Measured length, one way"
        unit="m"
        onSubmitEditing={() => submitLength()}
      />
      {errors.map(({ message, remedy }) => (
        <Banner key={message} tone="error" title={remedy} message={message} />
      ))}
      <MeasuringGuide />
      {isMeasured && (
        <Button
          label="Go back to the estimate"
          variant="text"
          onPress={() => saveAndClose((project) => clearMeasuredLength(project, run.id))}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
