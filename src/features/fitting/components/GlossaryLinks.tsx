import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlossaryTerm } from '@/shared/components/GlossaryTerm';
import type { GlossaryTermId } from '@/shared/utils/glossary';

const TERM_PATTERNS: readonly [GlossaryTermId, RegExp][] = [
  ['busbar', /busbar/i],
  ['shunt', /shunt/i],
  ['isolator', /isolator/i],
  ['bms', /BMS/],
  ['dcdcCharger', /DC-DC/],
  ['solarController', /solar controller/i],
  ['rcd', /consumer unit|230 V/i],
];

/** Offers an explanation of each technical term in `text`. */
export function GlossaryLinks({ text }: { text: string }): ReactElement {
  return (
    <View>
      {TERM_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([term]) => (
        <GlossaryTerm key={term} term={term} />
      ))}
    </View>
  );
}
