import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Saving } from '@/engine/savings/saving.types';
import { layout, radii } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListCard';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Skeleton } from '@/shared/components/Skeleton';

import { SavingRow } from './SavingRow';

const COLLAPSED_SAVING_COUNT = 2;
const SKELETON_HEIGHT = 280;

interface WaysToSaveProps {
  projectId: string;
  /** Null while they are being calculated. */
  savings: Saving[] | null;
}

export function WaysToSave({ projectId, savings }: WaysToSaveProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function renderContent(): ReactElement {
    if (!savings) return <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />;
    if (savings.length === 0) {
      return (
        <Banner
          tone="accent"
          icon="ribbon-outline"
          message="Your plan is already lean. We found no single change that saves much."
        />
      );
    }
    const visibleSavings = isExpanded ? savings : savings.slice(0, COLLAPSED_SAVING_COUNT);
    const hiddenCount = savings.length - visibleSavings.length;
    return (
      <ListCard>
        {visibleSavings.map((saving) => (
          <SavingRow key={saving.id} projectId={projectId} saving={saving} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${hiddenCount} more`}
            variant="text"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    );
  }

  return (
    <View style={layout.stack}>
      <SectionLabel label="Ways to save" />
      {renderContent()}
    </View>
  );
}
