import type { ImportResult } from '@openside/domain';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListBody } from '@/components/layout/scroll-body';
import { Column, Row } from '@/components/primitives/stack';
import { StatisticTile } from '@/components/primitives/statistic-tile';
import { Text } from '@/components/primitives/text';
import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { formatNumber } from '@/utils/format';

import { ClientPreviewCard, NoticeCard } from './preview-cards';
import { getPreviewCategories, type PreviewItem } from './preview-categories';

interface ResultListProps {
  result: ImportResult;
  /** Banners above the tiles. */
  children: ReactNode;
}

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  return 'lastName' in item ? <ClientPreviewCard row={item} /> : <NoticeCard {...item} />;
}

/** An import's counts as tiles, above the rows of the selected tile. */
export function ResultList({ result, children }: ResultListProps): ReactElement {
  const { gutter } = useLayout();
  const categories = useMemo(() => getPreviewCategories(result), [result]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { items = [], count = 0, emptyMessage } = categories[selectedIndex] ?? {};
  const truncationMessage =
    count > items.length &&
    `Showing the first ${formatNumber(items.length)} of ${formatNumber(count)}.`;

  return (
    <Column fill style={[styles.container, { maxWidth: MAX_WIDTHS.form + 2 * gutter }]}>
      <ListBody
        data={items}
        renderItem={renderItem}
        refreshControl={undefined}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {children}
            <Row wrap>
              {categories.map((category, index) => (
                <StatisticTile
                  key={category.label}
                  label={category.label}
                  count={category.count}
                  tone={category.count > 0 ? category.tone : 'neutral'}
                  isSelected={index === selectedIndex}
                  onPress={() => setSelectedIndex(index)}
                />
              ))}
            </Row>
          </Column>
        }
        ListFooterComponent={
          <Text color="textSecondary" align="center" style={styles.footer}>
            {count === 0 ? emptyMessage : truncationMessage}
          </Text>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  header: { paddingBottom: SPACING.md },
  footer: { padding: SPACING.md },
});
