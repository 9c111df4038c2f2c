import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import { describeConnection, isLengthEstimated } from '@/engine/schematic/cableTable';
import { describeGaugeLimit, describeRoute } from '@/engine/wiring/cableText';
import type { Cable } from '@/engine/wiring/wiring.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { CableLabel } from '@/shared/components/CableLabel';

import { describeFuse } from '../utils/cableDescription';
import { CableFigures } from './CableFigures';
import { DetailPanel } from './DetailPanel';

function DetailRow({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="captionStrong" color="muted" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" style={layout.fill}>
        {value}
      </AppText>
    </View>
  );
}

interface CableDetailsProps {
  cable: Cable;
  plan: Plan;
  onEditLength: (runId: string) => void;
  onClose: () => void;
}

export function CableDetails({
  cable,
  plan,
  onEditLength,
  onClose,
}: CableDetailsProps): ReactElement {
  const { fault } = cable;
  const fuse = plan.fuses.find(({ id }) => id === cable.fuseId);
  const error = fault
    ? { message: fault.cause, remedy: fault.remedy }
    : plan.diagnostics.find(({ severity, runId }) => severity === 'error' && runId === cable.runId);

  return (
    <DetailPanel
      title={describeRoute(cable)}
      leading={<CableLabel cable={cable} />}
      onClose={onClose}
    >
      {error && <Banner tone="error" icon="warning" message={`${error.message} ${error.remedy}`} />}
      <CableFigures cable={cable} onEditLength={onEditLength} />
      {!fault && (
        <AppText variant="caption" color="secondary">
          {describeGaugeLimit(cable)}
          {isLengthEstimated(cable) && ' The length is an estimate, so measure it.'}
        </AppText>
      )}
      {fuse && <DetailRow name="Fuse" value={describeFuse(fuse)} />}
      <DetailRow
        name="From"
        value={`${cable.fromName}: ${describeConnection(cable.fromTerminal, cable.fromTermination)}`}
      />
      <DetailRow
        name="To"
        value={`${cable.toName}: ${describeConnection(cable.toTerminal, cable.toTermination)}`}
      />
    </DetailPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { minWidth: 38 },
});
