import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { AnimatedNumber } from '@/shared/components/AnimatedNumber';
import { AppText } from '@/shared/components/AppText';
import { SystemFigureTiles } from '@/shared/components/SystemFigureTiles';
import { usePlan } from '@/shared/hooks/usePlan';

import { ProjectVan } from './ProjectVan';

export function HubHero({ project }: { project: Project }): ReactElement {
  const { sizing, system } = usePlan(project);

  return (
    <>
      <View style={styles.row}>
        <View accessible>
          <AnimatedNumber variant="hero" tabular={false} value={sizing.dailyWh} />
          <AppText variant="caption" color="muted">
            Wh used each day
          </AppText>
        </View>
        <View style={styles.illustration}>
          <ProjectVan project={project} />
        </View>
      </View>
      <SystemFigureTiles system={system} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, justifyContent: 'space-between' },
  illustration: { flex: 1, maxWidth: 200 },
});
