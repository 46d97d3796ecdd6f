import { countActiveFilters, EMPTY_CLIENT_FILTER } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Column, Row } from '@/components/primitives/stack';
import { StatisticTile } from '@/components/primitives/statistic-tile';
import { SearchInput } from '@/components/primitives/text-input';
import { SPACING } from '@/constants/theme';
import type { ClientSearch } from '@/hooks/clients/use-clients-screen';
import { useDisclosure } from '@/hooks/use-disclosure';

import { ClientFilterPanel } from './client-filter-panel';

export function ClientSearchControls({
  query,
  setQuery,
  filter,
  setFilter,
  presets,
}: ClientSearch): ReactElement {
  const panel = useDisclosure();
  const activeCount = countActiveFilters(filter);

  return (
    <Column gap="sm" style={styles.container}>
      <Row align="stretch" wrap>
        {presets.map(({ filter: presetFilter, ...tile }) => {
          const isSelected = JSON.stringify(presetFilter) === JSON.stringify(filter);
          return (
            <StatisticTile
              key={tile.label}
              {...tile}
              isSelected={isSelected}
              onPress={() => setFilter(isSelected ? EMPTY_CLIENT_FILTER : presetFilter)}
            />
          );
        })}
      </Row>
      <Row align="stretch">
        <Column fill>
          <SearchInput label="Search by name" value={query} onChangeText={setQuery} />
        </Column>
        <Button
          label={activeCount > 0 ? String(activeCount) : ''}
          aria-label={activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters'}
          aria-expanded={panel.isOpen}
          icon="options-outline"
          variant={activeCount > 0 ? 'primary' : 'outline'}
          compact
          onPress={panel.handleToggle}
        />
      </Row>
      {panel.isOpen && (
        <ClientFilterPanel
          filter={filter}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
});
