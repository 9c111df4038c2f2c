import { useState, type ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { formatCount } from '@/engine/format';
import type { LayoutPosition, Project } from '@/engine/project/project.schema';
import { FLOOR_PLANS } from '@/engine/vanLayout/floorPlan';
import { moveLayoutPoint } from '@/engine/vanLayout/layoutEdits';
import { listLayoutPoints } from '@/engine/vanLayout/layoutPoints';
import { BATTERY_POINT_ID } from '@/engine/vanLayout/layoutPosition';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { usePlan } from '@/shared/hooks/usePlan';
import { updateProject } from '@/stores/projectStore';

import {
  arrangeMarkers,
  calculateCanvasGeometry,
  type CanvasPoint,
  convertToPosition,
} from '../utils/canvasGeometry';
import { CableRoute } from './CableRoute';
import { PointMarker } from './PointMarker';
import { PointPanel } from './PointPanel';
import { VanOutline } from './VanOutline';

/** A finger moves up to this far during a tap, which must select a marker without moving it. */
const TOUCH_SLOP = 8;

interface FloorPlanTabProps {
  project: Project;
  onShowLengths: () => void;
}

export function FloorPlanTab({ project, onShowLengths }: FloorPlanTabProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(height);
  const [selectedId, setSelectedId] = useState(BATTERY_POINT_ID);
  const [dragPosition, setDragPosition] = useState<LayoutPosition | null>(null);

  // Routes and lengths follow the drag, and only the drop is saved.
  const previewProject = dragPosition
    ? moveLayoutPoint(project, selectedId, dragPosition)
    : project;
  const previewPlan = usePlan(previewProject);
  const previewPoints = listLayoutPoints(previewProject, previewPlan.runs);
  const selectedPoint = previewPoints.find(({ id }) => id === selectedId) ?? previewPoints[0];

  const geometry = calculateCanvasGeometry(FLOOR_PLANS[project.wheelbase], width, viewportHeight);
  const points = listLayoutPoints(project, usePlan(project).runs);
  const markers = arrangeMarkers(geometry, points);
  const hiddenCount = points.length - markers.length;

  // The panel's height varies with the selection, and the van must not resize back and forth.
  function reduceViewportHeight({ nativeEvent }: LayoutChangeEvent): void {
    const measuredHeight = nativeEvent.layout.height;
    if (measuredHeight > 0) setViewportHeight(Math.min(viewportHeight, measuredHeight));
  }

  function previewMove(pointId: string, position: LayoutPosition): void {
    setSelectedId(pointId);
    setDragPosition(position);
  }

  function saveMove(pointId: string, position: LayoutPosition): void {
    updateProject(project.id, (current) => moveLayoutPoint(current, pointId, position));
  }

  function endDrag(pointId: string, start: CanvasPoint, end: CanvasPoint): void {
    if (Math.hypot(end.x - start.x, end.y - start.y) > TOUCH_SLOP) {
      saveMove(pointId, convertToPosition(geometry, end));
    }
    setSelectedId(pointId);
    setDragPosition(null);
  }

  return (
    <>
      <ScrollView style={layout.fill} onLayout={reduceViewportHeight}>
        <View role="radiogroup" aria-label="Parts on the floor plan">
          <Svg aria-hidden width={width} height={geometry.canvasHeight}>
            <VanOutline geometry={geometry} />
            {markers.map(({ point }) => (
              <CableRoute
                key={point.id}
                project={previewProject}
                pointId={point.id}
                geometry={geometry}
              />
            ))}
            {selectedPoint && (
              <CableRoute
                isSelected
                project={previewProject}
                pointId={selectedPoint.id}
                geometry={geometry}
              />
            )}
          </Svg>
          {markers.map(({ point, center }) => (
            <PointMarker
              key={point.id}
              point={point}
              center={center}
              isSelected={point.id === selectedPoint?.id}
              isDragged={point.id === selectedId && dragPosition !== null}
              onSelect={() => setSelectedId(point.id)}
              onDrag={(dragCenter) =>
                previewMove(point.id, convertToPosition(geometry, dragCenter))
              }
              onDrop={(dropCenter) => endDrag(point.id, center, dropCenter)}
            />
          ))}
        </View>
        {hiddenCount > 0 && (
          <AppText variant="caption" color="muted" align="center" style={styles.note}>
            {formatCount(hiddenCount, 'more appliance')} will appear as you move these in.
          </AppText>
        )}
      </ScrollView>
      {selectedPoint && (
        <PointPanel
          project={project}
          point={selectedPoint}
          diagnostics={previewPlan.diagnostics}
          onMove={(position) => saveMove(selectedPoint.id, position)}
          onShowLengths={onShowLengths}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Inside the canvas's bottom margin, because the canvas fills the viewport.
  note: { marginTop: -spacing.xl, pointerEvents: 'none' },
});
