import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Diagnostic } from '@/engine/diagnostic.types';
import { formatLength } from '@/engine/format';
import type { LayoutPosition, Project } from '@/engine/project/project.schema';
import { FLOOR_PLANS } from '@/engine/vanLayout/floorPlan';
import type { LayoutPoint } from '@/engine/vanLayout/layoutPoints';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { IconTile } from '@/shared/components/IconTile';
import { useChangeAnnouncement } from '@/shared/hooks/useChangeAnnouncement';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';

import { getPointIcon } from '../utils/getPointIcon';
import { LENGTH_SOURCE_DESCRIPTIONS } from '../utils/lengthSourceText';
import { listRunErrors } from '../utils/listRunErrors';
import { LengthSourceBadge } from './LengthSourceBadge';
import { MoveButtons } from './MoveButtons';

/** With larger text, the full panel would leave too little room for the van. */
const MAX_REGULAR_FONT_SCALE = 1.3;

const MEASURE_ACTION = { label: 'Enter my measured length', icon: 'create-outline' } as const;
const PROBLEM_ACTION = { label: 'See the problem', icon: 'warning-outline' } as const;
const LIST_ACTION = { label: 'See every length', icon: 'list-outline' } as const;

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
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsShortWindow() || fontScale > MAX_REGULAR_FONT_SCALE;
  const [run] = point.runs;
  const hasError = run !== undefined && listRunErrors(diagnostics, run.id).length > 0;
  useChangeAnnouncement(run ? `${point.name}, ${formatLength(run.lengthM)}` : point.name);

  const description = run
    ? LENGTH_SOURCE_DESCRIPTIONS[run.lengthSource]
    : 'With the chargers and fuse box';
  const action = run
    ? {
        ...(hasError ? PROBLEM_ACTION : MEASURE_ACTION),
        onPress: () => navigation.navigate('CableLength', { projectId: project.id, runId: run.id }),
      }
    : { ...LIST_ACTION, onPress: onShowLengths };

  return (
    <BottomBar rounded>
      <View style={layout.row}>
        {!isCompact && <IconTile icon={getPointIcon(point)} tone={hasError ? 'error' : 'solid'} />}
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {point.name}
          </AppText>
          <AppText variant="caption" color={hasError ? 'error' : 'muted'} numberOfLines={1}>
            {hasError ? 'Problem with this run' : description}
          </AppText>
        </View>
        {run && !hasError && !isCompact && <LengthSourceBadge source={run.lengthSource} />}
        {isCompact && <IconButton variant="accent" {...action} />}
      </View>
      <View style={styles.controls}>
        {run ? (
          <AppText variant={isCompact ? 'figure' : 'heading'} tabular>
            {formatLength(run.lengthM)}
          </AppText>
        ) : (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={layout.fill}>
            Drag parts into position.
          </AppText>
        )}
        <MoveButtons
          floorPlan={FLOOR_PLANS[project.wheelbase]}
          position={point.position}
          onMove={onMove}
        />
      </View>
      {!isCompact && <Button variant="secondary" {...action} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ controls: { ...layout.rowBetween, columnGap: spacing.xs } });
