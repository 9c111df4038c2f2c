import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/lib/theme';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';

export function NextSteps({ projectId }: { projectId: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={layout.stack}>
      <SectionLabel label="Fine-tune your plan" />
      <ListCard>
        <ListRow
          icon="partly-sunny-outline"
          title="Will it last?"
          subtitle="Try it in any month"
          onPress={() => navigation.navigate('Forecast', { projectId })}
        />
        <ListRow
          icon="resize-outline"
          title="Van layout"
          subtitle="Set your cable lengths"
          onPress={() => navigation.navigate('VanLayout', { projectId })}
        />
        <ListRow
          icon="options-outline"
          title="Change appliances"
          subtitle="Your system resizes to match"
          onPress={() => navigation.navigate('Configurator', { projectId }, { pop: true })}
        />
      </ListCard>
    </View>
  );
}
