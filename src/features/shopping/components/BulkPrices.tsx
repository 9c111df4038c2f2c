import type { ReactElement } from 'react';

import { formatPence } from '@/engine/format';
import { priceLine } from '@/engine/pricing/linePrice';
import type { CatalogueItem } from '@/lib/generated/api';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';

import { formatBulkTier } from '../utils/cartText';

interface BulkPricesProps {
  item: CatalogueItem;
  onSelectQty: (qty: number) => void;
}

export function BulkPrices({ item, onSelectQty }: BulkPricesProps): ReactElement | null {
  if (item.bulkTiers.length === 0) return null;

  return (
    <>
      <SectionLabel label="Bulk prices" />
      <ListCard>
        {item.bulkTiers.map((tier) => {
          const { totalPence, discountPence } = priceLine(item, tier.minQty);
          return (
            <ListRow
              key={tier.minQty}
              icon="pricetag-outline"
              iconTone="success"
              title={formatBulkTier(tier)}
              subtitle={`${tier.minQty} for ${formatPence(totalPence)}, saving ${formatPence(discountPence)}`}
              showChevron={false}
              onPress={() => onSelectQty(tier.minQty)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
