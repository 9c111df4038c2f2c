import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { ActionSheet, type SheetAction } from '@/shared/components/ActionSheet';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { showToast } from '@/shared/utils/toast';
import { deleteProject, duplicateProject, PROJECT_LIMIT_MESSAGE } from '@/stores/projectStore';

interface ProjectMenuProps {
  project: Project;
  visible: boolean;
  onClose: () => void;
  /** Called after the project is duplicated or deleted. */
  onListChange?: () => void;
}

function describeDeletion({ name, schematicUnlocked }: Project): string {
  return schematicUnlocked
    ? `“${name}” and its unlocked schematic will be gone for good. Your orders are kept.`
    : `“${name}” will be gone for good, with its appliances and shopping list.`;
}

export function ProjectMenu({
  project,
  visible,
  onClose,
  onListChange,
}: ProjectMenuProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function createCopy(): void {
    const copy = duplicateProject(project.id);
    showToast({ message: copy ? `Added “${copy.name}”` : PROJECT_LIMIT_MESSAGE });
    if (copy) onListChange?.();
  }

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    deleteProject(project.id);
    showToast({ message: 'Build deleted' });
    onListChange?.();
  }

  const actions: SheetAction[] = [
    {
      label: 'Rename',
      icon: 'create-outline',
      onPress: () => navigation.navigate('RenameProject', { projectId: project.id }),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: createCopy },
    {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    },
  ];

  return (
    <>
      <ActionSheet visible={visible} title={project.name} actions={actions} onClose={onClose} />
      <ConfirmationSheet
        visible={isConfirmingDeletion}
        title="Delete this build?"
        message={describeDeletion(project)}
        confirmLabel="Delete build"
        cancelLabel="Keep it"
        destructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
