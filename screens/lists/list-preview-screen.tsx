import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/banner';
import { DeletedState, EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { ListBody } from '@/components/layout/scroll-body';
import { PlayerProfileCard } from '@/components/lists/player-profile-card';
import { Column } from '@/components/primitives/stack';
import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useListPreview } from '@/hooks/lists/use-list-preview';
import type { StackScreenProps } from '@/navigation/param-lists';

export function ListPreviewScreen({
  route,
  navigation,
}: StackScreenProps<'ListPreview'>): ReactElement {
  const { list, profiles } = useListPreview(route.params.listId);

  return (
    <Screen title="Preview" subtitle={list?.name} onBack={navigation.goBack}>
      {list ? (
        <Column fill style={styles.content}>
          <ListBody
            data={profiles}
            keyExtractor={({ clientId }) => clientId}
            renderItem={({ item }) => <PlayerProfileCard profile={item} />}
            ListHeaderComponentStyle={styles.header}
            ListHeaderComponent={
              <Banner
                tone="info"
                icon="eye-outline"
                title="What the club sees"
                message="These profiles, with your name and e-mail. Never salaries, clauses, permits, notes, documents or players’ contact details."
              />
            }
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title="No players to show"
                message="Add players to the list. Archived clients are left out."
              />
            }
          />
        </Column>
      ) : (
        <DeletedState noun="list" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_WIDTHS.content, alignSelf: 'center' },
  header: { paddingBottom: SPACING.sm },
});
