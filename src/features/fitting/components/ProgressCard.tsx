import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FittingStep } from '@/engine/fitting/fitting.types';
import { countCompleteSteps } from '@/engine/fitting/progress';
import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { AnimatedNumber } from '@/shared/components/AnimatedNumber';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Meter } from '@/shared/components/Meter';

export function ProgressCard({
  project,
  steps,
}: {
  project: Project;
  steps: readonly FittingStep[];
}): ReactElement {
  const completeCount = countCompleteSteps(project, steps);
  const isFinished = completeCount === steps.length;
  const formatProgress = (kind: FittingStep['kind']): string => {
    const stepsOfKind = steps.filter((step) => step.kind === kind);
    return `${countCompleteSteps(project, stepsOfKind)} of ${stepsOfKind.length}`;
  };

  return (
    <Card variant="highlighted">
      <View>
        <AppText variant="label" color="secondary" numberOfLines={1}>
          {project.name}
        </AppText>
        <View style={styles.figure}>
          <AnimatedNumber variant="hero" tabular={false} value={completeCount} />
          <AppText variant="title" color="secondary">
            of {steps.length} steps done
          </AppText>
        </View>
      </View>
      <Meter
        label="Fitting progress"
        fraction={completeCount / steps.length}
        tone={isFinished ? 'success' : 'accent'}
      />
      <AppText variant="caption" color="secondary">
        {isFinished
          ? 'Every step is ticked. Keep the PDF in the van, and enjoy the road.'
          : `${formatProgress('cable')} cables · ${formatProgress('fuse')} fuses`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { ...layout.wrap, alignItems: 'baseline', rowGap: 0 },
});
