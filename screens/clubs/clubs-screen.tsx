import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClubCard } from '@/components/clubs/club-card';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { ListBody, ListControls } from '@/components/layout/scroll-body';
import { Button, IconButton } from '@/components/primitives/button';
import { Column } from '@/components/primitives/stack';
import { SearchInput } from '@/components/primitives/text-input';
import { AdminBoundary } from '@/components/team/admin-boundary';
import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useClubsScreen } from '@/hooks/clubs/use-clubs-screen';
import type { StackScreenProps } from '@/navigation/param-lists';
import { formatCount } from '@/utils/format';

export function ClubsScreen({ navigation }: StackScreenProps<'Clubs'>): ReactElement {
  const { clubCount, visibleClubs, query, handleChangeQuery, handleAddClub, handlePressClub } =
    useClubsScreen();

  const emptyState =
    clubCount > 0 ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="No club, competition, country or contact fits this search."
      >
        <Button label="Show all clubs" variant="outline" onPress={() => handleChangeQuery('')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="shield-outline"
        title="No clubs yet"
        message="Add the clubs that your clients play for and that you offer them to."
      >
        <Button
          label="Add a club"
          icon="add"
          variant="secondary"
          requiresConnection
          onPress={handleAddClub}
        />
      </EmptyState>
    );

  return (
    <Screen
      title="Clubs"
      subtitle={formatCount(clubCount, 'club')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          label="New club"
          icon="add"
          variant="primary"
          requiresConnection
          onPress={handleAddClub}
        />
      }
    >
      <AdminBoundary>
        <Column fill style={styles.content}>
          {clubCount > 0 && (
            <ListControls>
              <SearchInput label="Search clubs" value={query} onChangeText={handleChangeQuery} />
            </ListControls>
          )}
          <ListBody
            data={visibleClubs}
            keyExtractor={({ club }) => club.id}
            renderItem={({ item }) => <ClubCard summary={item} onPress={handlePressClub} />}
            ListEmptyComponent={emptyState}
          />
        </Column>
      </AdminBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_WIDTHS.form + 2 * SPACING.lg, alignSelf: 'center' },
});
