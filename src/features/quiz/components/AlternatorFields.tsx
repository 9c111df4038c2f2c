import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormNumberField } from '@/shared/components/FormNumberField';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';

import type { StepFieldsProps } from '../utils/quizValues';
import { ChargingDiagram } from './ChargingDiagram';
import { type HelpTip, NotSureHelp } from './NotSureHelp';

const TYPICAL_ALTERNATOR_A = 90;

const ALTERNATOR_TIPS: HelpTip[] = [
  {
    icon: 'flashlight-outline',
    title: 'Read its label',
    subtitle: 'With the engine off and cold, look for a figure such as “14V 150A”.',
  },
  {
    icon: 'call-outline',
    title: 'Ask a parts shop',
    subtitle: 'A dealer or parts shop can look it up from your registration.',
  },
];

export function AlternatorFields({ control }: StepFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'alternatorA' });

  return (
    <>
      <FormNumberField
        control={control}
        name="alternatorA"
        label="Alternator rating"
        unit="A"
        hint="In amps, as printed on its label."
        integer
      />
      <NotSureHelp
        title="Finding your alternator’s rating"
        tips={ALTERNATOR_TIPS}
        typicalValueText={`${TYPICAL_ALTERNATOR_A} A`}
        typicalValueReason={`${TYPICAL_ALTERNATOR_A} A is a cautious figure, as most modern vans have more.`}
        onUseTypicalValue={() => field.onChange(String(TYPICAL_ALTERNATOR_A))}
      />
      <ChargingDiagram />
      <GlossaryTerm term="dcdcCharger" />
    </>
  );
}
