import type { ReactElement } from 'react';

import type { PartAlternative } from '@/engine/alternatives/listAlternatives';
import { formatPence } from '@/engine/format';
import { Badge } from '@/shared/components/Badge';
import { Banner } from '@/shared/components/Banner';
import { OptionCard } from '@/shared/components/OptionCard';
import { ProductImage } from '@/shared/components/ProductImage';
import { StockBadge } from '@/shared/components/StockBadge';
import { formatItemName } from '@/shared/utils/formatItemName';

interface AlternativeCardProps {
  alternative: PartAlternative;
  isSelected: boolean;
  onPress: () => void;
}

function PriceBadge({ differencePence }: { differencePence: number }): ReactElement {
  if (differencePence < 0)
    return <Badge tone="success" label={`Saves ${formatPence(-differencePence)}`} />;
  return (
    <Badge
      tone="neutral"
      label={differencePence > 0 ? `Adds ${formatPence(differencePence)}` : 'Same price'}
    />
  );
}

export function AlternativeCard({
  alternative,
  isSelected,
  onPress,
}: AlternativeCardProps): ReactElement {
  const { item, qty, headline, isCurrent, isRecommended, priceDifferencePence, diagnostics } =
    alternative;

  return (
    <OptionCard
      title={headline}
      description={formatItemName(alternative)}
      leading={<ProductImage item={item} />}
      selected={isSelected}
      onPress={onPress}
      badges={
        <>
          {isCurrent ? (
            <Badge tone="info" label="In your plan" />
          ) : (
            <PriceBadge differencePence={priceDifferencePence} />
          )}
          {isRecommended && <Badge tone="success" icon="star" label="Recommended" />}
          <StockBadge stock={item.stock} qty={qty} />
        </>
      }
    >
      {isSelected &&
        diagnostics.length > 0 &&
        diagnostics.map(({ severity, message }) => (
          <Banner key={message} tone={severity} message={message} />
        ))}
    </OptionCard>
  );
}
