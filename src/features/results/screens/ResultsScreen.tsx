import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanComponent } from '@/engine/components/component.types';
import type { Project } from '@/engine/project/project.schema';
import { layout, spacing } from '@/lib/theme';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ShareTextButton } from '@/shared/components/ShareTextButton';
import { usePlan } from '@/shared/hooks/usePlan';

import { ComponentSheet } from '../components/ComponentSheet';
import { ResultsList } from '../components/ResultsList';
import { formatSharedPlan } from '../utils/planText';

export function ResultsScreen({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan(project);
  const projectId = project.id;
  // `component` outlives `visible`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ component: PlanComponent; visible: boolean }>();

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Your system"
          trailing={
            <ShareTextButton
              label="Share your system"
              title={project.name}
              createMessage={() => formatSharedPlan(project.name, plan)}
            />
          }
        />
      }
      footer={
        <BottomBar>
          <View style={layout.wrap}>
            <Button
              label="Schematic"
              variant="secondary"
              icon={project.schematicUnlocked ? 'git-network-outline' : 'lock-closed'}
              style={styles.button}
              onPress={() => navigation.navigate('Schematic', { projectId }, { pop: true })}
            />
            <Button
              label="Shopping list"
              style={styles.button}
              onPress={() => navigation.navigate('ShoppingList', { projectId }, { pop: true })}
            />
          </View>
        </BottomBar>
      }
    >
      <ResultsList
        project={project}
        onSelectComponent={(component) => setSheet({ component, visible: true })}
      />
      {sheet && (
        <ComponentSheet
          project={project}
          {...sheet}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
