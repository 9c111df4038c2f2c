import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { Project } from '@/engine/project/project.schema';
import { spacing } from '@/lib/theme';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { CardSegment } from '@/shared/components/CardSegment';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { TextField } from '@/shared/components/TextField';
import { useCart } from '@/shared/hooks/useCart';
import { useCatalogue } from '@/shared/hooks/useCatalogue';

import { SearchResultRow } from '../components/SearchResultRow';
import { DEPARTMENTS } from '../utils/departments';
import { type DepartmentFilter, searchParts } from '../utils/searchParts';

const MAX_QUERY_LENGTH = 100;
const DEPARTMENT_OPTIONS = (['All', ...DEPARTMENTS] as const).map((value) => ({
  value,
  label: value,
}));

export function AddPartScreen({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [department, setDepartment] = useState<DepartmentFilter>('All');
  const cart = useCart(project);
  const results = searchParts(useCatalogue().items, query, department);

  function clearSearch(): void {
    setQuery('');
    setDepartment('All');
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader variant="modal" title="Add a part" />}
      footer={
        <BottomBar>
          <Button label={`Done · ${formatPence(cart.totalPence)}`} onPress={navigation.goBack} />
        </BottomBar>
      }
    >
      <View style={styles.filters}>
        <TextField
          label="Search parts"
          isLabelHidden
          icon="search"
          placeholder="Name, rating or part number"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
        <ChipGroup
          label="Type of part"
          options={DEPARTMENT_OPTIONS}
          value={department}
          onChange={setDepartment}
        />
      </View>
      <FlatList
        // The key resets the scroll offset for new results.
        key={`${department}:${query}`}
        data={results}
        keyExtractor={({ sku }) => sku}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <SearchResultRow
              projectId={project.id}
              item={item}
              line={cart.lines.find(({ sku }) => sku === item.sku)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No parts match"
            message="Try fewer words, such as “fuse 10A”. Cable, lugs and heat-shrink come only in wiring kits."
            secondaryAction={{ label: 'Show all parts', onPress: clearSearch }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  results: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
