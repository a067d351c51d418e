import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Spinner } from '../indicators/spinner';
import { Divider } from '../layout/divider';
import { Column } from '../layout/flex';
import { spacing } from '../theme';
import { ListCell } from './list-cell';
import type { ScreenProps } from './screen';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame } from './screen-frame';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl } from './use-refresh-control';

export type ListScreenProps<Item> = Omit<ScreenProps, 'children'> & {
  items: readonly Item[];
  /** Rows are recycled, so the returned component must not keep item-specific state. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  getItemKey: (item: Item) => string;
  /** `gap` suits cards; `divider` suits ListRows. */
  separator?: 'gap' | 'divider';
  /** Scrolls with the items, before them. It stays mounted while `items` is empty. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while `items` is empty: a skeleton, an ErrorState or an EmptyState. */
  empty: ReactNode;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
};

export function ListScreen<Item>({
  header,
  banner,
  footer,
  isTab,
  onRefresh,
  items,
  renderItem,
  getItemKey,
  separator = 'gap',
  listHeader,
  listFooter,
  empty,
  onEndReached,
  isLoadingMore = false,
}: ListScreenProps<Item>): ReactElement {
  const contentPadding = useContentPadding({ isTab, hasFooter: Boolean(footer) });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame header={header} banner={banner}>
      <FlashList
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getItemKey}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={separator === 'gap' ? ItemGap : Divider}
        ListHeaderComponent={listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null}
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={
          <Column gap="lg" style={styles.listFooter}>
            {isLoadingMore && <Spinner label="Loading more" />}
            {listFooter}
          </Column>
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        // With the default, an item inserted at index 0 would stay above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={contentPadding}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.lg },
  listFooter: { paddingTop: spacing.lg },
  itemGap: { height: spacing.md },
});
