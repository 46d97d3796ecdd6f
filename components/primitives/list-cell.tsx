import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

interface ListCellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. It drops a layout event that arrives after `data`
 * shrank below `index`, for which FlashList throws "index out of bounds" (Shopify/flash-list#2291).
 */
export function ListCell({ index, onLayout, ...props }: ListCellProps): ReactElement {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
