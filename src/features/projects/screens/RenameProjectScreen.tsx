import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Project } from '@/engine/project/project.schema';
import { spacing } from '@/lib/theme';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { DiscardChangesSheet } from '@/shared/components/DiscardChangesSheet';
import { FormTextField } from '@/shared/components/FormTextField';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { nameInputSchema } from '@/shared/utils/nameInput.schema';
import { updateProject } from '@/stores/projectStore';

import { ProjectVan } from '../components/ProjectVan';

const renameSchema = z.object({ name: nameInputSchema });

export function RenameProjectScreen({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: project.name },
  });
  const { isDirty } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);

  const saveName = handleSubmit(({ name }) => {
    updateProject(project.id, (current) =>
      name === current.name ? current : { ...current, name },
    );
    guard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader variant="modal" title="Rename build" />}
      footer={
        <BottomBar>
          <Button label="Save" onPress={saveName} />
        </BottomBar>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Build name"
        hint="It appears on your schematic and your orders."
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <View style={styles.illustration}>
        <ProjectVan project={project} width="80%" />
      </View>
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: spacing.xl },
});
