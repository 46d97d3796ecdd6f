import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { matchesSearchTerms, toSearchTerms } from '@openside/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Choice } from '@/utils/choices';

import { Button } from './button';
import { Icon } from './icon';
import { ListCell } from './list-cell';
import { Divider, ListRow } from './list-row';
import { Sheet } from './sheet';
import { Column } from './stack';
import { SearchInput } from './text-input';

export interface PickerItem extends Choice {
  detail?: string;
  /** Compact search keys of the label and its aliases, separated by spaces. */
  searchKey: string;
}

export interface PickerProps {
  selectedValues: readonly string[];
  /** A multiple picker stays open, and reports each press on an item through `onSelect`. */
  isMultiple?: boolean;
  onSelect(value: string): void;
  onClose(): void;
}

interface PickerSheetProps extends PickerProps {
  title: string;
  items: readonly PickerItem[];
  /** Offers the typed text itself as the last item. */
  allowsFreeText?: boolean;
  /** Replaces the "Done" button of a multiple picker. `query` is the trimmed search text. */
  renderFooter?(query: string): ReactNode;
}

function PickerContent({
  items,
  selectedValues,
  isMultiple,
  allowsFreeText,
  renderFooter,
  onSelect,
  onClose,
}: PickerSheetProps): ReactElement {
  const ScrollComponent = useBottomSheetScrollableCreator();
  const [query, setQuery] = useState('');
  const [initialValues] = useState(selectedValues);

  const terms = toSearchTerms(query);
  const matches = items.filter(({ searchKey }) => matchesSearchTerms(searchKey, terms));
  const visibleItems = [
    ...matches.filter(({ value }) => initialValues.includes(value)),
    ...matches.filter(({ value }) => !initialValues.includes(value)),
  ];
  const freeText = query.trim();
  if (
    allowsFreeText &&
    freeText &&
    !matches.some(({ value, label }) => [value, label].includes(freeText))
  ) {
    visibleItems.push({ value: freeText, label: `Use “${freeText}”`, searchKey: '' });
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    const isSelected = selectedValues.includes(item.value);
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-label={item.label}
        aria-checked={isSelected}
        accessibilityHint={item.detail}
        title={item.label}
        subtitle={item.detail}
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" size="lg" />
          ) : (
            isMultiple && <Icon name="ellipse-outline" size="lg" color="textSecondary" />
          )
        }
        hasChevron={false}
        onPress={() => {
          if (!isMultiple) onClose();
          onSelect(item.value);
        }}
      />
    );
  }

  return (
    <>
      <SearchInput label="Search" value={query} onChangeText={setQuery} />
      <Column fill>
        <FlashList
          data={visibleItems}
          keyExtractor={(item) => item.value}
          renderItem={renderItem}
          renderScrollComponent={ScrollComponent}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          CellRendererComponent={ListCell}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <ListRow
              title={items.length > 0 ? 'No matches' : 'Nothing to choose from yet'}
              titleColor="textSecondary"
            />
          }
        />
      </Column>
      {renderFooter?.(freeText) ?? (isMultiple && <Button label="Done" onPress={onClose} />)}
    </>
  );
}

/** A searchable list of choices in a sheet. Items that are selected on opening come first. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  return (
    <Sheet title={props.title} isTall onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}
