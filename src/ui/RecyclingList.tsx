import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const ItemCountRefContext = createContext<RefObject<number>>({ current: 0 });

/**
 * A FlashList that ignores the layout events of removed items. FlashList 2.3 throws when such an event arrives after
 * `data` has shrunk (Shopify/flash-list#2291), and no error boundary catches a throw in an event handler.
 */
export function RecyclingList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountRefContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={ListCell} />
    </ItemCountRefContext>
  );
}

function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountRefContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
