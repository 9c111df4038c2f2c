import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { WHEELBASE_LABELS } from '@/engine/project/labels';
import { type Wheelbase, WHEELBASES } from '@/engine/project/project.schema';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import { INITIAL_QUIZ_VALUES, type StepFieldsProps } from '../utils/quizValues';
import { type HelpTip, NotSureHelp } from './NotSureHelp';
import { VanModelField } from './VanModelField';

const LENGTH_CAPTIONS: Record<Wheelbase, string> = {
  short: 'About 5 m',
  medium: 'Up to 6 m',
  long: 'Over 6 m',
};

const WHEELBASE_OPTIONS = WHEELBASES.map((value) => ({
  value,
  label: WHEELBASE_LABELS[value],
  caption: LENGTH_CAPTIONS[value],
}));

const TYPICAL_ROOF_AREAS_M2: Record<Wheelbase, number> = { short: 2, medium: 3, long: 4 };

const ROOF_TIPS: HelpTip[] = [
  {
    icon: 'resize-outline',
    title: 'Measure the flat part',
    subtitle: 'Multiply its length by its width, both in metres.',
  },
  {
    icon: 'remove-circle-outline',
    title: 'Take off what’s in the way',
    subtitle: 'Allow about 0.5 m² for each fan or skylight, and leave out any rack or aerial.',
  },
];

export function VanFields({ control }: StepFieldsProps): ReactElement {
  const { field: wheelbaseField } = useController({ control, name: 'wheelbase' });
  const { field: roofAreaField } = useController({ control, name: 'roofAreaM2' });
  const wheelbase = wheelbaseField.value ?? INITIAL_QUIZ_VALUES.wheelbase;
  const typicalAreaM2 = TYPICAL_ROOF_AREAS_M2[wheelbase];

  return (
    <>
      <VanModelField control={control} />
      <View style={styles.wheelbase}>
        <AppText variant="captionStrong" color="secondary">
          Wheelbase, by overall length
        </AppText>
        <SegmentedControl
          label="Wheelbase"
          options={WHEELBASE_OPTIONS}
          value={wheelbase}
          onChange={wheelbaseField.onChange}
        />
      </View>
      <FormNumberField
        control={control}
        name="roofAreaM2"
        label="Roof area"
        unit="m²"
        hint="Clear space for solar panels, or 0 for none."
      />

      <NotSureHelp
        title="Finding your roof area"
        tips={ROOF_TIPS}
        typicalValueText={`${typicalAreaM2} m²`}
        typicalValueReason={`${typicalAreaM2} m² is a cautious figure for a ${wheelbase} van with one roof fan.`}
        onUseTypicalValue={() => roofAreaField.onChange(String(typicalAreaM2))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wheelbase: { gap: spacing.xs },
});
