import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FittingGuide, FittingStep, PhaseId } from '@/engine/fitting/fitting.types';
import { isStepComplete, setStepComplete } from '@/engine/fitting/progress';
import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { spacing } from '@/lib/theme';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useBackOverride } from '@/shared/hooks/useBackOverride';
import { updateProject } from '@/stores/projectStore';

import { SettingsCards } from './SettingsCards';
import { StepList } from './StepList';
import { StepPager } from './StepPager';

const TABS = [
  { value: 'steps', label: 'Steps' },
  { value: 'settings', label: 'Settings' },
] as const;

interface UnlockedGuideProps {
  project: Project;
  plan: Plan;
  guide: FittingGuide;
}

export function UnlockedGuide({ project, plan, guide }: UnlockedGuideProps): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('steps');
  const [openStepId, setOpenStepId] = useState<string>();
  const [lastOpenedPhaseId, setLastOpenedPhaseId] = useState<PhaseId>();
  const openStep = guide.steps.find(({ id }) => id === openStepId);
  useBackOverride(openStep !== undefined, () => setOpenStepId(undefined));

  const guideProps = {
    project,
    plan,
    guide,
    onOpenStep: (step?: FittingStep): void => {
      setOpenStepId(step?.id);
      if (step) setLastOpenedPhaseId(step.phaseId);
    },
    onSetComplete: (step: FittingStep, isComplete: boolean): void => {
      updateProject(project.id, (current) => setStepComplete(current, step, isComplete));
      void selectionAsync();
    },
  };
  if (openStep) return <StepPager {...guideProps} step={openStep} />;

  const nextIndex = guide.steps.findIndex((step) => !isStepComplete(project, step));
  const nextStep = guide.steps[nextIndex];
  const header = (
    <>
      <ScreenHeader title="Fitting guide" />
      <View style={styles.tabs}>
        <SegmentedControl label="Guide section" options={TABS} value={tab} onChange={setTab} />
      </View>
    </>
  );
  const footer = (
    <BottomBar>
      {nextStep ? (
        <Button
          label={nextIndex === 0 ? 'Start fitting' : `Continue at step ${nextIndex + 1}`}
          onPress={() => guideProps.onOpenStep(nextStep)}
        />
      ) : (
        <Button
          label="Open the schematic"
          onPress={() => navigation.navigate('Schematic', { projectId: project.id })}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer} scrollable={tab === 'settings'}>
      {tab === 'settings' ? (
        <SettingsCards sheet={guide.settingsSheet} />
      ) : (
        <StepList
          {...guideProps}
          currentPhaseId={nextStep?.phaseId}
          initialPhaseId={lastOpenedPhaseId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
