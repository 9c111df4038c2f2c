import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { CardSkeletons } from '@/shared/components/CardSkeletons';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StorageNotices } from '@/shared/components/StorageNotices';
import { SyncStatusLabel } from '@/shared/components/SyncStatusLabel';
import { useIsAwaitingProjects } from '@/shared/hooks/useIsAwaitingProjects';
import { useQuizDraft } from '@/shared/hooks/useQuizDraft';
import { useUnfocusedDebounce } from '@/shared/hooks/useUnfocusedDebounce';
import { useProjectRecords } from '@/stores/projectStore';

import { NewProjectButton } from '../components/NewProjectButton';
import { ProjectCard } from '../components/ProjectCard';
import { ProjectMenu } from '../components/ProjectMenu';
import { QuizDraftCard } from '../components/QuizDraftCard';

/** Each mounted card plans its project, so a batch is one screenful. */
const CARD_BATCH_SIZE = 4;

export function ProjectsScreen(): ReactElement {
  const records = useUnfocusedDebounce(useProjectRecords());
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
            <QuizDraftCard />
          </>
        }
        ListEmptyComponent={NoProjects}
      />
      {menu && <ProjectMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </Screen>
  );
}

function NoProjects(): ReactElement {
  const navigation = useNavigation();
  const draft = useQuizDraft();
  const isAwaitingProjects = useIsAwaitingProjects();

  if (isAwaitingProjects) return <CardSkeletons label="Loading your builds" />;
  if (draft.value) {
    return (
      <EmptyState
        title="Nearly there"
        message="Finish the questions and your first build will appear here."
      />
    );
  }
  return (
    <EmptyState
      title="No builds yet – start a plan"
      message="Answer six questions and we’ll size your battery, solar and every cable."
      action={{ label: 'Start a plan', onPress: () => navigation.navigate('Quiz') }}
    />
  );
}
