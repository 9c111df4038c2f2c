import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { dismissSyncNotice, PROJECT_LIMIT_MESSAGE, useRecordSelector } from '@/stores/projectStore';
import { syncProject } from '@/stores/projectSync';
import type { ProjectRecord, Rejection } from '@/stores/records/projectRecord.schema';
import { PROJECT_LIMIT_CODE, UNREADABLE_COPY_CODE } from '@/stores/sync/projectApi';

import { SYNC_NOTICE_DISPLAYS } from '../utils/syncNoticeDisplay';
import { showToast } from '../utils/toast';
import { Banner } from './Banner';

type NoticeState = Partial<Pick<ProjectRecord, 'notice' | 'rejection'>> & {
  /** The other project of a conflict, while it exists. */
  relatedProjectId?: string;
};

function selectNoticeState(records: ProjectRecord[], projectId: string): NoticeState {
  const record = records.find(({ project }) => project.id === projectId);
  const relatedRecords = records.filter(
    ({ project, sourceProjectId }) =>
      sourceProjectId === projectId || project.id === record?.sourceProjectId,
  );
  return {
    notice: record?.notice,
    rejection: record?.rejection,
    relatedProjectId: relatedRecords.at(-1)?.project.id,
  };
}

function describeRejection({ code, message }: Rejection): string {
  switch (code) {
    case PROJECT_LIMIT_CODE:
      return PROJECT_LIMIT_MESSAGE;
    case UNREADABLE_COPY_CODE:
      return 'A newer version of Vanloom has changed this build. Update the app to sync it.';
    default:
      return `Something in this build couldn’t be saved to your account. Check what you changed last. Details: ${message}`;
  }
}

/** Explains a conflict or a rejected upload. Renders nothing when the project has neither. */
export function ProjectSyncNotice({ projectId }: { projectId: string }): ReactElement {
  const navigation = useNavigation();
  const { notice, rejection, relatedProjectId } = useRecordSelector((records) =>
    selectNoticeState(records, projectId),
  );
  const upload = useMutation({
    mutationFn: () => syncProject(projectId),
    onError: () => showToast({ message: 'This build still isn’t synced' }),
  });
  const openRelatedProject = (): void =>
    navigation.dispatch(StackActions.push('ProjectHub', { projectId: relatedProjectId }));

  return (
    <>
      {rejection && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="These changes are only on this phone"
          message={describeRejection(rejection)}
          action={{ label: 'Try again', onPress: upload.mutate }}
        />
      )}
      {notice && (
        <Banner
          tone="info"
          title={SYNC_NOTICE_DISPLAYS[notice].title}
          message={SYNC_NOTICE_DISPLAYS[notice].message}
          action={
            relatedProjectId
              ? { label: 'See other version', onPress: openRelatedProject }
              : undefined
          }
          onDismiss={() => dismissSyncNotice(projectId)}
        />
      )}
    </>
  );
}
