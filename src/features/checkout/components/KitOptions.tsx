import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount, formatPence } from '@/engine/format';
import type { Project } from '@/engine/project/project.schema';
import type { KitQuote, QuoteResponse } from '@/lib/generated/api';
import { layout } from '@/lib/theme';
import { OptionCard } from '@/shared/components/OptionCard';
import { KIT_NAMES } from '@/shared/utils/orderText';

import type { KitChoice } from '../utils/kitChoice';
import { LengthConfirmation } from './LengthConfirmation';

export interface KitOptionsProps {
  project: Project;
  quote: QuoteResponse;
  choice: KitChoice;
  onChange: (choice: KitChoice) => void;
}

function describeKit({ option, cableCount, refusal }: KitQuote): string {
  if (refusal) return refusal.message;
  return option === 'madeToMeasure'
    ? `${formatCount(cableCount, 'cable')} cut, crimped, heat-shrunk and labelled to match your schematic.`
    : 'Cable by the metre, lugs and heat-shrink. You cut and crimp.';
}

export function KitOptions({ project, quote, choice, onChange }: KitOptionsProps): ReactElement {
  function setLengthsConfirmed(isConfirmed: boolean): void {
    onChange({ ...choice, confirmedFingerprint: isConfirmed ? quote.cablesFingerprint : null });
  }

  return (
    <View role="radiogroup" aria-label="Wiring kit" style={layout.stack}>
      {quote.kits.map((kit) => {
        const isSelected = choice.option === kit.option && !kit.refusal;
        return (
          <OptionCard
            key={kit.option}
            title={KIT_NAMES[kit.option]}
            description={describeKit(kit)}
            value={kit.totalPence === null ? undefined : formatPence(kit.totalPence)}
            selected={isSelected}
            disabled={kit.refusal !== null}
            onPress={() => onChange({ ...choice, option: kit.option })}
          >
            {isSelected && kit.option === 'madeToMeasure' && (
              <LengthConfirmation
                project={project}
                isConfirmed={choice.confirmedFingerprint === quote.cablesFingerprint}
                onChange={setLengthsConfirmed}
              />
            )}
          </OptionCard>
        );
      })}
      {quote.lines.length > 0 && (
        <OptionCard
          title={KIT_NAMES.none}
          description="Just the parts. You can order a kit later."
          selected={choice.option === 'none'}
          onPress={() => onChange({ ...choice, option: 'none' })}
        />
      )}
    </View>
  );
}
