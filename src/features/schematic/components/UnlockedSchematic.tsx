import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import type { Point } from '@/engine/schematic/geometry';
import { layoutSchematic } from '@/engine/schematic/layoutSchematic';
import { spacing } from '@/lib/theme';
import { BottomBar } from '@/shared/components/BottomBar';
import { IconButton } from '@/shared/components/IconButton';
import { PlanErrorBanner } from '@/shared/components/PlanErrorBanner';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import type { DiagramSelection } from '../hooks/useCameraFocus';
import { usePdfExport } from '../hooks/usePdfExport';
import { CableDetails } from './CableDetails';
import { CableTable } from './CableTable';
import { DiagramCanvas } from './DiagramCanvas';
import { DiagramShortcuts } from './DiagramShortcuts';
import { MeasuredCanvas } from './MeasuredCanvas';
import { NodeDetails } from './NodeDetails';
import { SchematicActions } from './SchematicActions';

const TABS = [
  { value: 'diagram', label: 'Diagram' },
  { value: 'cables', label: 'Cables' },
] as const;

interface UnlockedSchematicProps {
  project: Project;
  plan: Plan;
  initialCableId: string | undefined;
}

export function UnlockedSchematic({
  project,
  plan,
  initialCableId,
}: UnlockedSchematicProps): ReactElement {
  const navigation = useNavigation();
  const schematic = useMemo(() => layoutSchematic(plan), [plan]);
  const pdfExport = usePdfExport(project, plan);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('diagram');
  // The table mounts on first use and then stays, collapsed, so that it keeps its scroll offset.
  const [isTableMounted, setIsTableMounted] = useState(false);
  const [destination, setDestination] = useState<Point | null>(null);
  const [selection, setSelection] = useState<DiagramSelection | null>(
    initialCableId ? { kind: 'cable', id: initialCableId } : null,
  );

  // An edit, here or on another device, can remove the selected element from the plan.
  const cable = plan.cables.find(({ id }) => selection?.kind === 'cable' && id === selection.id);
  const node = plan.nodes.find(({ id }) => selection?.kind === 'node' && id === selection.id);
  const hasDetails = tab === 'diagram' && (cable ?? node) !== undefined;

  const closeDetails = (): void => setSelection(null);
  const editLength = (runId: string): void =>
    navigation.navigate('CableLength', { projectId: project.id, runId });
  const changeTab = (nextTab: typeof tab): void => {
    setIsTableMounted(isTableMounted || nextTab === 'cables');
    setTab(nextTab);
  };
  const openCable = (id: string): void => {
    setSelection({ kind: 'cable', id });
    changeTab('diagram');
  };

  const renderFooter = (): ReactElement => {
    if (hasDetails && cable) {
      return (
        <CableDetails
          key={cable.id}
          cable={cable}
          plan={plan}
          onEditLength={editLength}
          onClose={closeDetails}
        />
      );
    }
    if (hasDetails && node) {
      return (
        <NodeDetails
          key={node.id}
          node={node}
          plan={plan}
          onOpenCable={openCable}
          onClose={closeDetails}
        />
      );
    }
    return (
      <BottomBar>
        {tab === 'diagram' && (
          <DiagramShortcuts symbols={schematic.symbols} onNavigate={setDestination} />
        )}
        <SchematicActions projectId={project.id} {...pdfExport} />
      </BottomBar>
    );
  };
  const errorBanner = <PlanErrorBanner projectId={project.id} plan={plan} />;
  const shareButton = (
    <IconButton
      icon="share-outline"
      label="Share the wiring plan"
      disabled={pdfExport.isExporting}
      onPress={pdfExport.exportPdf}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Schematic" trailing={shareButton} />}
      footer={renderFooter()}
    >
      <View style={styles.toolbar}>
        <SegmentedControl label="View" options={TABS} value={tab} onChange={changeTab} />
        {tab === 'diagram' && !hasDetails && errorBanner}
      </View>
      <MeasuredCanvas isHidden={tab !== 'diagram'}>
        {(viewport) => (
          <DiagramCanvas
            schematic={schematic}
            title={project.name}
            viewport={viewport}
            destination={destination}
            isHidden={tab !== 'diagram'}
            selection={(cable ?? node) ? selection : null}
            onSelect={setSelection}
          />
        )}
      </MeasuredCanvas>
      {isTableMounted && (
        <View
          aria-hidden={tab !== 'cables'}
          style={[styles.table, tab !== 'cables' && styles.collapsed]}
        >
          <CableTable
            plan={plan}
            header={errorBanner}
            onOpenCable={openCable}
            onEditLength={editLength}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: 'hidden' },
  collapsed: { maxHeight: 0 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
