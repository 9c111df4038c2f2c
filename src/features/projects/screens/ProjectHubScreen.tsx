import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { IconButton } from '@/shared/components/IconButton';
import { ProjectSyncNotice } from '@/shared/components/ProjectSyncNotice';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { StorageNotices } from '@/shared/components/StorageNotices';

import { HubBuildRows } from '../components/HubBuildRows';
import { HubHero } from '../components/HubHero';
import { HubPlanRows } from '../components/HubPlanRows';
import { ProjectMenu } from '../components/ProjectMenu';

export function ProjectHubScreen({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader
          title={project.name}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label="Build options"
              onPress={() => setIsMenuVisible(true)}
            />
          }
        />
      }
    >
      <StorageNotices />
      <ProjectSyncNotice projectId={project.id} />
      <HubHero project={project} />
      <SectionLabel label="Plan" />
      <HubPlanRows project={project} />
      <SectionLabel label="Buy and build" />
      <HubBuildRows project={project} />
      <ProjectMenu
        project={project}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onListChange={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Builds' }))}
      />
    </Screen>
  );
}
