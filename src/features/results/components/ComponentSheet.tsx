import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanComponent } from '@/engine/components/component.types';
import type { MainRole } from '@/engine/project/partChoice.schema';
import { isMainRole } from '@/engine/project/partOwnership';
import type { Project } from '@/engine/project/project.schema';
import { setPartChoices } from '@/engine/project/projectChange';
import { layout, spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { useSheetAction } from '@/shared/hooks/useSheetAction';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';

import { ComponentDetails } from './ComponentDetails';

interface ComponentSheetProps {
  project: Project;
  component: PlanComponent;
  visible: boolean;
  onClose: () => void;
}

export function ComponentSheet({
  project,
  component,
  visible,
  onClose,
}: ComponentSheetProps): ReactElement {
  const navigation = useNavigation();
  const { closeAndRun, runDeferredAction } = useSheetAction(onClose);
  const projectId = project.id;
  const { title, headline } = component;

  function clearChoice(role: MainRole): void {
    updateProjectWithUndo(
      projectId,
      (current) => setPartChoices(current, { [role]: null }),
      'Back to our recommendation.',
    );
  }

  function renderActions(role: MainRole): ReactElement {
    return (
      <View style={styles.actions}>
        <Button
          label="Choose another"
          variant="secondary"
          size="compact"
          style={styles.action}
          onPress={() => closeAndRun(() => navigation.navigate('ChoosePart', { projectId, role }))}
        />
        <Button
          label={component.ownedQty > 0 ? 'Edit what I have' : 'I already have this'}
          variant="secondary"
          size="compact"
          style={styles.action}
          onPress={() => closeAndRun(() => navigation.navigate('OwnedPart', { projectId, role }))}
        />
        {project.partChoices[role] && (
          <Button
            label="Back to the recommendation"
            variant="text"
            size="compact"
            icon="refresh"
            style={styles.action}
            onPress={() => closeAndRun(() => clearChoice(role))}
          />
        )}
      </View>
    );
  }

  return (
    <Sheet
      visible={visible}
      title={headline ? `${title}: ${headline}` : title}
      onClose={onClose}
      onDismiss={runDeferredAction}
      footer={isMainRole(component.role) && renderActions(component.role)}
    >
      <ComponentDetails component={component} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { ...layout.wrap, paddingTop: spacing.md },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
