import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '@/engine/format';
import { CLIMATE_LABELS, COOKING_LABELS, USAGE_LABELS } from '@/engine/project/labels';
import type { QuizAnswers } from '@/engine/project/quizAnswers';
import type { IconName } from '@/shared/components/Icon';
import { describeVan } from '@/shared/utils/describeVan';
import type { QuizStepId } from '@/shared/utils/quizDraft.schema';

import type { StepFieldsProps } from '../utils/quizValues';
import { AlternatorFields } from './AlternatorFields';
import { ChoiceField } from './ChoiceField';
import { TripFields } from './TripFields';
import { VanFields } from './VanFields';

interface QuizStep {
  name: string;
  icon: IconName;
  question: string;
  explanation: string;
  renderFields: (props: StepFieldsProps) => ReactElement;
  describeAnswer: (answers: QuizAnswers) => string;
}

export const QUIZ_STEPS: Record<QuizStepId, QuizStep> = {
  van: {
    name: 'Van',
    icon: 'bus-outline',
    question: 'What’s your van?',
    explanation: 'Its size sets your cable lengths and how much solar fits.',
    renderFields: (props) => <VanFields {...props} />,
    describeAnswer: (answers) =>
      `${describeVan(answers).join(' · ')}\n${formatNumber(answers.roofAreaM2, 2)} m² of roof`,
  },
  usage: {
    name: 'Use',
    icon: 'trail-sign-outline',
    question: 'How will you use your van?',
    explanation: 'This picks your starting appliances. You can change them afterwards.',
    renderFields: (props) => <ChoiceField {...props} name="usage" />,
    describeAnswer: ({ usage }) => USAGE_LABELS[usage],
  },
  trips: {
    name: 'Trips',
    icon: 'calendar-outline',
    question: 'How long are your trips?',
    explanation: 'The longer you go without plugging in, the more battery you need.',
    renderFields: (props) => <TripFields {...props} />,
    describeAnswer: ({ tripDays, offGridDays }) =>
      `${formatCount(tripDays, 'day')} · ${offGridDays} without hookup`,
  },
  climate: {
    name: 'Climate',
    icon: 'partly-sunny-outline',
    question: 'What weather will you travel in?',
    explanation: 'Choose the coldest you expect. Batteries and solar both give less in winter.',
    renderFields: (props) => <ChoiceField {...props} name="climate" />,
    describeAnswer: ({ climate }) => CLIMATE_LABELS[climate],
  },
  cooking: {
    name: 'Cooking',
    icon: 'restaurant-outline',
    question: 'How will you cook?',
    explanation: 'An electric hob takes more power than anything else in a van.',
    renderFields: (props) => <ChoiceField {...props} name="cooking" />,
    describeAnswer: ({ cooking }) => COOKING_LABELS[cooking],
  },
  alternator: {
    name: 'Alternator',
    icon: 'speedometer-outline',
    question: 'How big is your alternator?',
    explanation: 'It’s the engine’s generator. We pick a charger that won’t overwork it.',
    renderFields: (props) => <AlternatorFields {...props} />,
    describeAnswer: ({ alternatorA }) => `${alternatorA} A`,
  },
};
