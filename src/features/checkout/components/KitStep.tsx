import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { QuoteResponse } from '@/lib/generated/api';
import { layout, typography } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/FieldError';
import { Skeleton } from '@/shared/components/Skeleton';
import { ToggleRow } from '@/shared/components/ToggleRow';

import { validateKitChoice } from '../utils/kitChoice';
import { CheckoutStepLayout } from './CheckoutStepLayout';
import { KitOptions, type KitOptionsProps } from './KitOptions';

interface KitStepProps extends KitOptionsProps {
  /** True while `quote` still prices the previous choice. */
  isRepricing: boolean;
  notices: ReactNode;
  onSubmit: () => void;
}

function describeTotal({ lines, kitPence }: QuoteResponse): string {
  if (lines.length === 0) return 'Kit, with VAT';
  return kitPence > 0 ? 'Parts and kit, with VAT' : 'Parts, with VAT';
}

export function KitStep({
  project,
  quote,
  choice,
  onChange,
  isRepricing,
  notices,
  onSubmit,
}: KitStepProps): ReactElement {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = validateKitChoice(choice, quote);

  return (
    <CheckoutStepLayout
      stepName="Wiring kit"
      title={quote.lines.length > 0 ? 'Want the cables too?' : 'Choose your kit'}
      footer={
        <>
          {isSubmitted && errorMessage ? <FieldError message={errorMessage} /> : null}
          <View style={layout.rowBetween}>
            <AppText variant="caption" color="muted">
              {describeTotal(quote)}
            </AppText>
            {isRepricing ? (
              <Skeleton width={110} height={typography.figure.lineHeight} />
            ) : (
              <AppText variant="figure">{formatPence(quote.totalPence)}</AppText>
            )}
          </View>
          <Button
            label="Review and pay"
            loading={isRepricing}
            onPress={errorMessage ? () => setIsSubmitted(true) : onSubmit}
          />
        </>
      }
    >
      {notices}
      <KitOptions project={project} quote={quote} choice={choice} onChange={onChange} />
      {project.orderedCables.length > 0 && (
        <Card variant="list">
          <ToggleRow
            label="Leave out cables I’ve ordered"
            description="Switch off for a whole new kit."
            value={choice.omitOrderedCables}
            onChange={(omitOrderedCables) => onChange({ ...choice, omitOrderedCables })}
          />
        </Card>
      )}
      {quote.unlocksSchematic && (
        <Banner
          tone="info"
          icon="lock-open-outline"
          message="This order unlocks your full schematic."
        />
      )}
    </CheckoutStepLayout>
  );
}
