import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { InterruptedPaymentNotice } from '@/shared/components/InterruptedPaymentNotice';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StorageNotices } from '@/shared/components/StorageNotices';
import { SyncStatusLabel } from '@/shared/components/SyncStatusLabel';
import { useUnfocusedDebounceMs } from '@/shared/hooks/useUnfocusedDebounceMs';
import { useProjectRecords } from '@/stores/projectStore';

import { NewProjectButton } from '../components/NewProjectButton';
import { NoProjects } from '../components/NoProjects';
import { ProjectCard } from '../components/ProjectCard';
import { ProjectMenu } from '../components/ProjectMenu';
import { QuizDraftCard } from '../components/QuizDraftCard';

/** Each mounted card plans its project, so a batch is one screenful. */
const CARD_BATCH_SIZE = 4;

export function ProjectsScreen(): ReactElement {
  const records = useProjectRecords(useUnfocusedDebounceMs());
  const listRef = useRef<FlatList>(null);
  const [menu, setMenu] = useState<{ project: Project; visible: boolean } | null>(null);
  useScrollToTop(listRef);

  function openMenu(project: Project): void {
    setMenu({ project, visible: true });
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          variant="large"
          title="Your builds"
          subtitle={<SyncStatusLabel />}
          trailing={<NewProjectButton />}
        />
      }
    >
      <FlatList
        ref={listRef}
        data={records}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => <ProjectCard record={item} onOpenMenu={openMenu} />}
        initialNumToRender={CARD_BATCH_SIZE}
        maxToRenderPerBatch={CARD_BATCH_SIZE}
        windowSize={5}
        contentContainerStyle={layout.screenContent}
        ListHeaderComponentStyle={layout.stack}
        ListHeaderComponent={
          <>
            <StorageNotices />
            <InterruptedPaymentNotice />
            <QuizDraftCard />
          </>
        }
        ListEmptyComponent={NoProjects}
      />
      {menu && <ProjectMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </Screen>
  );
}
