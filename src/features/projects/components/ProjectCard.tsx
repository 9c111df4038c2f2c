import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYSTEM_TIER_LABELS } from '@/engine/project/labels';
import type { Project } from '@/engine/project/project.schema';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProjectSyncBadge } from '@/shared/components/ProjectSyncBadge';
import { SystemFigureText } from '@/shared/components/SystemFigureText';
import { usePlan } from '@/shared/hooks/usePlan';
import { describeVan } from '@/shared/utils/describeVan';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { listSystemFigures } from '@/shared/utils/systemFigures';
import type { ProjectRecord } from '@/stores/records/projectRecord.schema';

import { DiagnosticsBadge } from './DiagnosticsBadge';
import { ProjectVan } from './ProjectVan';

interface ProjectCardProps {
  record: ProjectRecord;
  onOpenMenu: (project: Project) => void;
}

export function ProjectCard({ record, onOpenMenu }: ProjectCardProps): ReactElement {
  const navigation = useNavigation();
  const { project } = record;
  const { system, diagnostics } = usePlan(project);
  const hasError = diagnostics.some(({ severity }) => severity === 'error');

  return (
    <View>
      <PressableScale
        role="button"
        pressedScale={0.98}
        onPress={() => navigation.navigate('ProjectHub', { projectId: project.id })}
      >
        <Card>
          <View style={styles.summary}>
            <View style={layout.fill}>
              <AppText variant="title" numberOfLines={3}>
                {project.name}
              </AppText>
              {describeVan(project).map((line, index) => (
                <AppText key={index} variant="caption" color="muted" numberOfLines={2}>
                  {line}
                </AppText>
              ))}
            </View>
            <ProjectVan project={project} width="40%" />
          </View>
          <View style={styles.badges}>
            <Badge label={SYSTEM_TIER_LABELS[project.systemTier]} />
            {project.schematicUnlocked && <Badge label="Schematic ready" tone="success" />}
            {hasError && <DiagnosticsBadge diagnostics={diagnostics} />}
            <ProjectSyncBadge record={record} />
          </View>
          <Divider />
          <View style={layout.rowBetween}>
            {listSystemFigures(system).map((figure) => (
              <View key={figure.name} style={styles.figure}>
                <View role="img" aria-label={figure.name}>
                  <Icon name={figure.icon} size={17} color="secondary" />
                </View>
                <SystemFigureText figure={figure} variant="bodyStrong" />
              </View>
            ))}
          </View>
          <AppText variant="caption" color="muted" style={styles.editedDate}>
            Edited {formatRelativeDate(record.updatedAt)}
          </AppText>
        </Card>
      </PressableScale>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={`Options for ${project.name}`}
          onPress={() => onOpenMenu(project)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  badges: { ...layout.wrap, gap: spacing.xs, marginTop: -spacing.xs },
  figure: { ...layout.row, gap: spacing.xs },
  editedDate: { marginRight: sizes.touchTarget },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xxs },
});
