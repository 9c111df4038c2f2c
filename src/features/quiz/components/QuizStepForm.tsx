import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import type { IconName } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { StepHeading } from '@/shared/components/StepHeading';
import { useFormChangeListener } from '@/shared/hooks/useFormChangeListener';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';
import type { QuizStepId, QuizValues } from '@/shared/utils/quizDraft.schema';

import { STEP_SCHEMAS } from '../schemas/quiz.schema';
import { getStepValues, type StepValues } from '../utils/quizValues';
import { AnswerIllustration } from './AnswerIllustration';
import { QUIZ_STEPS } from './quizSteps';

interface QuizStepFormProps {
  /** Read on mount, with `initialValues`: give each step its own `key`. */
  stepId: QuizStepId;
  initialValues: QuizValues;
  header: ReactNode;
  submitLabel: string;
  submitIcon?: IconName;
  onChange: (values: StepValues) => void;
  /** Called only with values that pass the step's schema. */
  onSubmit: (values: StepValues) => void;
}

export function QuizStepForm({
  stepId,
  initialValues,
  header,
  submitLabel,
  submitIcon,
  onChange,
  onSubmit,
}: QuizStepFormProps): ReactElement {
  const step = QUIZ_STEPS[stepId];
  const isShortWindow = useIsShortWindow();
  const schema: z.ZodType<unknown, StepValues> = STEP_SCHEMAS[stepId];
  const { control, handleSubmit, subscribe, trigger } = useForm<StepValues>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: getStepValues(initialValues, stepId),
  });
  const { isSubmitted } = useFormState({ control });
  const stepValues = useWatch({ control });

  useFormChangeListener(subscribe, (values) => {
    // One field's edit can resolve another's error, and the form revalidates only the edited one.
    if (isSubmitted) void trigger();
    onChange(values);
  });

  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <Button label={submitLabel} trailingIcon={submitIcon} onPress={handleSubmit(onSubmit)} />
        </BottomBar>
      }
    >
      <StepHeading
        title={step.question}
        explanation={isShortWindow ? undefined : step.explanation}
      />
      {step.renderFields({ control })}
      {!isShortWindow && (
        <AnswerIllustration stepId={stepId} values={{ ...initialValues, ...stepValues }} />
      )}
    </Screen>
  );
}
