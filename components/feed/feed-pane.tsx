import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/empty-state';
import { ListSkeleton } from '@/components/feedback/skeleton';
import { ListBody, ListControls } from '@/components/layout/scroll-body';
import { Chip } from '@/components/primitives/chip';
import { Text } from '@/components/primitives/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { type FeedFilter, useFeed } from '@/hooks/feed/use-feed';
import { toChoices } from '@/utils/choices';

import { FeedCard } from './feed-card';

const FILTER_LABELS: Record<FeedFilter, string> = {
  all: 'All',
  note: 'Notes',
  list_opened: 'List opened',
  club_answer: 'Club answer',
};

export function FeedPane(): ReactElement {
  const { entries, filter, isLoading, isTruncatedOffline, setFilter, loadOlderItems, openEntry } =
    useFeed();

  return (
    <>
      <ListControls>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {toChoices(FILTER_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ScrollView>
      </ListControls>
      <ListBody
        key={filter}
        aria-label="Feed"
        data={entries}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item }) => <FeedCard entry={item} onPress={openEntry} />}
        onEndReached={loadOlderItems}
        ListEmptyComponent={
          isLoading ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              icon="pulse-outline"
              title="Nothing here yet"
              message="Notes, opened lists and club answers appear here as they happen."
            />
          )
        }
        ListFooterComponent={
          isTruncatedOffline ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
              Older items need a connection.
            </Text>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: SPACING.sm },
  footer: { padding: SPACING.md },
});
