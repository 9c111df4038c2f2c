import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Diagnostic } from '@/engine/diagnostic.types';
import { formatLength } from '@/engine/format';
import type { LayoutPosition, Project } from '@/engine/project/project.schema';
import { FLOOR_PLANS } from '@/engine/vanLayout/floorPlan';
import type { LayoutPoint } from '@/engine/vanLayout/layoutPoints';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';

import { getPointIcon } from '../utils/getPointIcon';
import { LENGTH_SOURCE_DESCRIPTIONS } from '../utils/lengthSourceText';
import { listRunErrors } from '../utils/listRunErrors';
import { LengthSourceBadge } from './LengthSourceBadge';
import { MoveButtons } from './MoveButtons';

interface PointPanelProps {
  project: Project;
  point: LayoutPoint;
  diagnostics: readonly Diagnostic[];
  onMove: (position: LayoutPosition) => void;
  onShowLengths: () => void;
}

export function PointPanel({
  project,
  point,
  diagnostics,
  onMove,
  onShowLengths,
}: PointPanelProps): ReactElement {
  const navigation = useNavigation();
  const [run] = point.runs;
  const hasError = run !== undefined && listRunErrors(diagnostics, run.id).length > 0;

  return (
    <BottomBar rounded>
      <View style={layout.row}>
        <IconTile icon={getPointIcon(point)} tone="solid" />
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {point.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {run ? LENGTH_SOURCE_DESCRIPTIONS[run.lengthSource] : 'With the chargers and fuse box'}
          </AppText>
        </View>
        {hasError && <Badge label="Problem" tone="error" icon="warning" />}
        {run && !hasError && <LengthSourceBadge source={run.lengthSource} />}
      </View>
      <View style={layout.row}>
        {run ? (
          <AppText variant="heading" aria-live="polite" tabular style={layout.fill}>
            {formatLength(run.lengthM)}
          </AppText>
        ) : (
          <AppText variant="caption" color="muted" style={layout.fill}>
            Drag each part into position.
          </AppText>
        )}
        <MoveButtons
          floorPlan={FLOOR_PLANS[project.wheelbase]}
          position={point.position}
          onMove={onMove}
        />
      </View>
      {run ? (
        <Button
          label={hasError ? 'See the problem' : 'Enter my measured length'}
          icon={hasError ? 'warning-outline' : 'create-outline'}
          variant="secondary"
          onPress={() =>
            navigation.navigate('CableLength', { projectId: project.id, runId: run.id })
          }
        />
      ) : (
        <Button label="See every length" variant="secondary" onPress={onShowLengths} />
      )}
    </BottomBar>
  );
}
