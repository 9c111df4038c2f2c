import type { ReactElement } from 'react';
import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from 'react-native';

import type { PlanComponent } from '@/engine/components/component.types';
import type { Project } from '@/engine/project/project.schema';
import { layout, spacing } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { CardSegment } from '@/shared/components/CardSegment';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';
import { usePlan } from '@/shared/hooks/usePlan';

import { useSavings } from '../hooks/useSavings';
import { buildComponentSections, type ComponentSection } from '../utils/componentSections';
import { SAFETY_NOTICE } from '../utils/planText';
import { ComponentCard } from './ComponentCard';
import { NextSteps } from './NextSteps';
import { OmittedParts } from './OmittedParts';
import { PlanOverview } from './PlanOverview';
import { SupportingComponentRow } from './SupportingComponentRow';
import { WaysToSave } from './WaysToSave';

interface ResultsListProps {
  project: Project;
  onSelectComponent: (component: PlanComponent) => void;
}

export function ResultsList({ project, onSelectComponent }: ResultsListProps): ReactElement {
  const plan = usePlan(project);
  const savings = useSavings(project);
  const errors = plan.diagnostics.filter(({ severity }) => severity === 'error');

  function renderComponent({
    item: component,
    index,
    section,
  }: SectionListRenderItemInfo<PlanComponent, ComponentSection>): ReactElement {
    const selectComponent = (): void => onSelectComponent(component);
    if (section.isSupporting) {
      return (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <SupportingComponentRow component={component} onPress={selectComponent} />
        </CardSegment>
      );
    }
    const hasError = errors.some(({ role }) => role === component.role);
    return (
      <View style={styles.block}>
        <ComponentCard component={component} hasError={hasError} onPress={selectComponent} />
      </View>
    );
  }

  const coreFooter = (
    <View style={styles.block}>
      <OmittedParts projectId={project.id} system={plan.system} />
      <Banner tone="neutral" {...SAFETY_NOTICE} />
      <WaysToSave projectId={project.id} savings={savings} />
    </View>
  );

  return (
    <SectionList
      // The key resets the scroll offset, which brings a new error into view.
      key={errors.length}
      sections={buildComponentSections(plan.components)}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<PlanOverview project={project} />}
      ListHeaderComponentStyle={styles.block}
      ListFooterComponent={<NextSteps projectId={project.id} />}
      renderSectionHeader={({ section }) =>
        section.title ? <ListSectionHeader label={section.title} /> : null
      }
      renderSectionFooter={({ section }) => (section.key === 'core' ? coreFooter : null)}
      renderItem={renderComponent}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...layout.screenContent, gap: 0 },
  block: { ...layout.stack, paddingBottom: spacing.md },
});
