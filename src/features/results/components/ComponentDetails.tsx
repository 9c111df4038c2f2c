import type { ReactElement } from 'react';

import type { ComponentRole, PlanComponent } from '@/engine/components/component.types';
import { AppText } from '@/shared/components/AppText';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';
import { ProductCard } from '@/shared/components/ProductCard';
import type { GlossaryTermId } from '@/shared/utils/glossary';

import { bindUnits } from '../utils/bindUnits';
import { CalculationTable } from './CalculationTable';
import { OwnershipBadge } from './OwnershipBadge';
import { RatingMeter } from './RatingMeter';

const GLOSSARY_TERMS_BY_ROLE: Partial<Record<ComponentRole, GlossaryTermId>> = {
  battery: 'ampHour',
  bms: 'bms',
  solarPanel: 'peakSunHours',
  solarController: 'solarController',
  dcdcCharger: 'dcdcCharger',
  inverter: 'inverter',
  mainsCharger: 'hookup',
  mainsPart: 'hookup',
  monitor: 'shunt',
  shunt: 'shunt',
  isolator: 'isolator',
  pvIsolator: 'isolator',
  busbar: 'busbar',
  distributor: 'busbar',
  fuse: 'fuse',
  fuseHolder: 'fuse',
  fuseBox: 'fuse',
  consumerUnit: 'rcd',
};

export function ComponentDetails({ component }: { component: PlanComponent }): ReactElement {
  const { role, item, qty, reason, rating, calculation } = component;
  const term = GLOSSARY_TERMS_BY_ROLE[role];

  return (
    <>
      <ProductCard item={item} caption={`${qty} in your plan`}>
        <OwnershipBadge component={component} />
      </ProductCard>
      <AppText color="secondary">{bindUnits(reason)}</AppText>
      {rating && <RatingMeter rating={rating} />}
      {term && <GlossaryTerm term={term} />}
      {calculation && <CalculationTable steps={calculation} />}
    </>
  );
}
