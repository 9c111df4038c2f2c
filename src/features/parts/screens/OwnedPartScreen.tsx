import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { MAIN_ROLE_LABELS } from '@/engine/project/labels';
import { type MainRole, partChoicesSchema } from '@/engine/project/partChoice.schema';
import { setOwnedQty } from '@/engine/project/partOwnership';
import type { Project } from '@/engine/project/project.schema';
import { setPartChoices } from '@/engine/project/projectChange';
import { AppText } from '@/shared/components/AppText';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { DiscardChangesSheet } from '@/shared/components/DiscardChangesSheet';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { usePlan } from '@/shared/hooks/usePlan';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';

import { CataloguePartFields } from '../components/CataloguePartFields';
import { CustomPartFields } from '../components/CustomPartFields';
import {
  createOwnedPartInput,
  createOwnedPartSchema,
  type OwnedPartInput,
  type OwnedPartOutput,
} from '../schemas/ownedPartForm.schema';
import { RATING_FIELDS } from '../schemas/ratingFields';

const SOURCE_OPTIONS = [
  { value: 'catalogue', label: 'From our range' },
  { value: 'custom', label: 'Another brand' },
] as const;

export function OwnedPartScreen({
  project,
  role,
}: {
  project: Project;
  role: MainRole;
}): ReactElement {
  const navigation = useNavigation();
  const { components } = usePlan(project);
  const choice = project.partChoices[role];
  const acceptsOtherBrands = role in RATING_FIELDS;
  const catalogueComponent =
    choice?.source === 'custom'
      ? undefined
      : components.find((component) => component.role === role);
  const hasUnorderedUnits =
    catalogueComponent && catalogueComponent.orderedQty < catalogueComponent.qty;
  const { control, handleSubmit } = useForm<OwnedPartInput, unknown, OwnedPartOutput>({
    resolver: zodResolver(createOwnedPartSchema(role)),
    defaultValues: createOwnedPartInput(
      role,
      choice,
      acceptsOtherBrands && !catalogueComponent ? 'custom' : 'catalogue',
    ),
  });
  const {
    field: { value: source, onChange: setSource },
  } = useController({ control, name: 'source' });
  const guard = useDiscardGuard(useFormState({ control }).isDirty);

  function applyValues(current: Project, values: OwnedPartOutput): Project {
    if (values.source === 'custom') {
      return setPartChoices(
        current,
        partChoicesSchema.parse({ [role]: { ...values, ...values.ratings } }),
      );
    }
    if (!catalogueComponent) return current;
    return setOwnedQty(
      current,
      role,
      catalogueComponent,
      values.ownedQty ?? catalogueComponent.qty,
    );
  }

  function savePart(values: OwnedPartOutput): void {
    updateProjectWithUndo(
      project.id,
      (current) => applyValues(current, values),
      'Your plan now uses what you have.',
    );
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="modal"
          title="I already have this"
          subtitle={MAIN_ROLE_LABELS[role]}
        />
      }
      footer={
        <BottomBar>
          <Button
            label="Plan around it"
            disabled={source === 'catalogue' && !hasUnorderedUnits}
            onPress={handleSubmit(savePart)}
          />
        </BottomBar>
      }
    >
      <AppText color="secondary">
        We’ll take it off your shopping list, check that it’s up to the job, and size the cables and
        fuses around it.
      </AppText>
      {acceptsOtherBrands && (
        <SegmentedControl
          label="Brand"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
      )}
      {source === 'custom' ? (
        <CustomPartFields role={role} control={control} />
      ) : (
        <CataloguePartFields
          component={catalogueComponent}
          control={control}
          onChooseModel={() => navigation.navigate('ChoosePart', { projectId: project.id, role })}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
