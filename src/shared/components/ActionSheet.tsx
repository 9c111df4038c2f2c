import type { ReactElement } from 'react';

import { useSheetAction } from '../hooks/useSheetAction';
import type { IconName } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** Closes itself before it runs an action, so it must stay mounted while `visible` is false. */
export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  const { closeAndRun, runDeferredAction } = useSheetAction(onClose);

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismiss={runDeferredAction}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            showChevron={false}
            onPress={() => closeAndRun(action.onPress)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
