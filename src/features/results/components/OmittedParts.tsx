import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SelectedSystem } from '@/engine/components/selectedSystem.types';
import { sizes } from '@/lib/theme';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { ProductImage } from '@/shared/components/ProductImage';

interface OmittedPartsProps {
  projectId: string;
  system: SelectedSystem;
}

/** Explains why the plan has no solar or no inverter, and lets a builder add one that they own. */
export function OmittedParts({ projectId, system }: OmittedPartsProps): ReactElement | null {
  const navigation = useNavigation();
  if (system.solar && system.inverter) return null;

  return (
    <ListCard>
      {!system.solar && (
        <ListRow
          leading={<ProductImage item={undefined} category="solarPanel" size={sizes.touchTarget} />}
          title="No solar panels"
          subtitle="None is needed, or none fits your roof. Already have some?"
          onPress={() => navigation.navigate('OwnedPart', { projectId, role: 'solarPanel' })}
        />
      )}
      {!system.inverter && (
        <ListRow
          leading={<ProductImage item={undefined} category="inverter" size={sizes.touchTarget} />}
          title="No inverter needed"
          subtitle="Nothing uses 230 V away from a hookup. Already have one?"
          onPress={() => navigation.navigate('OwnedPart', { projectId, role: 'inverter' })}
        />
      )}
    </ListCard>
  );
}
