import { FlashList } from '@shopify/flash-list';
import { useId, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGutter } from './frame';
import { Loaded, type Load } from './states';
import { space } from './tokens';

interface Props<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** What to say when there are none. */
  empty: ReactNode;
  load?: Load;
  header?: ReactElement;
  footer?: ReactElement | null;
  /** The room between items. */
  gap?: number;
  onEndReached?(): void;
}

/** A row's id is this, its list and its index, so that Tab can follow the rows as they are seen. */
export const ROW_ID = 'list-row';

/** A long list, of which only the visible part is drawn. It needs a screen with `scroll={false}`. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  load,
  header,
  footer,
  gap = space.md,
  onEndReached,
}: Props<Item>) {
  const list = useId();
  const inset = { paddingHorizontal: useGutter() };
  if (items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={[styles.bare, inset]}
        keyboardShouldPersistTaps="handled"
      >
        {header}
        {load ? <Loaded load={load}>{empty}</Loaded> : empty}
        {footer}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View
          id={`${ROW_ID}/${list}/${index}`}
          style={[inset, { paddingVertical: gap / 2 }]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={<View style={[inset, styles.edge]}>{header}</View>}
      ListFooterComponent={<View style={[inset, styles.foot]}>{footer}</View>}
      maintainVisibleContentPosition={SHOW_NEW_ITEMS}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const SHOW_NEW_ITEMS = { disabled: true };

const styles = StyleSheet.create({
  bare: { flexGrow: 1, paddingVertical: space.md, gap: space.md },
  edge: { paddingBottom: space.xs },
  foot: { paddingTop: space.xs, paddingBottom: space.lg },
});
