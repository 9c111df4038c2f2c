import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import { formatInlineName } from '@/engine/wiring/cableText';
import type { NodeKind, WiringNode } from '@/engine/wiring/wiring.types';
import { AppText } from '@/shared/components/AppText';
import { CableLabel } from '@/shared/components/CableLabel';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';
import { ListRow } from '@/shared/components/ListRow';
import { ProductImage } from '@/shared/components/ProductImage';
import { SectionLabel } from '@/shared/components/SectionLabel';
import type { GlossaryTermId } from '@/shared/utils/glossary';

import { findNodeItem, listConnections } from '../utils/nodeDetails';
import { DetailPanel } from './DetailPanel';

const PRODUCT_IMAGE_SIZE = 44;

const GLOSSARY_TERMS_BY_KIND: Partial<Record<NodeKind, GlossaryTermId>> = {
  bankBusbar: 'busbar',
  busbar: 'busbar',
  bms: 'bms',
  consumerUnit: 'rcd',
  dcdcCharger: 'dcdcCharger',
  fuseBox: 'fuse',
  hookupInlet: 'hookup',
  inverter: 'inverter',
  isolator: 'isolator',
  pvIsolator: 'isolator',
  shunt: 'shunt',
  solarController: 'solarController',
};

interface NodeDetailsProps {
  node: WiringNode;
  plan: Plan;
  onOpenCable: (cableId: string) => void;
  onClose: () => void;
}

export function NodeDetails({ node, plan, onOpenCable, onClose }: NodeDetailsProps): ReactElement {
  const item = findNodeItem(plan, node);
  const term = GLOSSARY_TERMS_BY_KIND[node.kind];

  return (
    <DetailPanel title={node.name} onClose={onClose}>
      <View>
        {item ? (
          <ListRow
            title={item.name}
            subtitle={node.detail}
            leading={<ProductImage item={item} size={PRODUCT_IMAGE_SIZE} />}
          />
        ) : (
          <AppText color="secondary">{node.detail}</AppText>
        )}
        {term && <GlossaryTerm term={term} />}
      </View>
      <View>
        <SectionLabel label="Connections" />
        {listConnections(plan, node.id).map(({ id, cable, marking, otherName }) => (
          <ListRow
            key={id}
            title={`“${marking}” to ${formatInlineName(otherName)}`}
            subtitle={cable ? undefined : 'Bolted on, with no cable'}
            leading={cable && <CableLabel cable={cable} />}
            onPress={cable && (() => onOpenCable(id))}
          />
        ))}
      </View>
    </DetailPanel>
  );
}
