import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_SIZE, AddButton, type AddButtonProps } from '@/components/buttons/AddButton';
import { AppButton } from '@/components/buttons/AppButton';
import { SearchBox } from '@/components/form/SearchBox';
import { Pile } from '@/components/ui/Flex';
import { EmptyState, LoadingState } from '@/components/ui/States';
import { useBottomInset } from '@/hooks/core/useBottomInset';
import type { Paged } from '@/hooks/core/usePagedList';
import { usePullToRefresh } from '@/hooks/core/usePullToRefresh';
import type { Loaded } from '@/hooks/core/useServerData';
import { space } from '@/styles/theme';
import { LONGEST_UNSEARCHED_LIST, matchesSearch } from '@/utils/search';
import { DataFrame, type DataFrameProps } from './DataScreen';
import { MissingData, RefreshFailure } from './Freshness';
import { centred } from './Screen';

interface Props<Data, Item> extends DataFrameProps<Data> {
  query: Loaded<Data> | Paged<Data>;
  items: (data: Data) => Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so keep no state in them. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, such as a summary box. */
  header?: (data: Data) => ReactNode;
  /** The texts by which an item is found. With them, a long list that is loaded whole gains a search box. */
  searchIn?: (item: Item) => (string | null | undefined)[];
  empty: ReactElement;
  add?: AddButtonProps | false;
}

function NextPage({ loadingMore, failedMore, loadMore }: Paged<unknown>): ReactNode {
  const { t } = useTranslation();
  if (loadingMore) return <LoadingState />;
  return failedMore && <AppButton variant="plain" icon="refresh" label={t('common.loadMore')} onPress={loadMore} />;
}

/** A data screen whose content is a list of any length. */
export function ListScreen<Data, Item>({
  items,
  keyOf,
  renderItem,
  header,
  searchIn,
  empty,
  add,
  ...frame
}: Props<Data, Item>): ReactElement {
  const { query, width = 'reading' } = frame;
  const paging = 'loadMore' in query ? query : undefined;
  const slot = [styles.slot, centred(width)];
  const paddingBottom = useBottomInset() + space.xxl + (add ? ADD_BUTTON_SIZE : 0);
  const top = query.data === undefined ? null : header?.(query.data);
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const all = query.data === undefined ? [] : items(query.data);
  const searchBox = searchIn && (all.length > LONGEST_UNSEARCHED_LIST || search !== '') && (
    <SearchBox value={search} onChangeText={setSearch} />
  );
  const nothing = all.length > 0 ? <EmptyState icon="search-outline" title={t('common.nothingFound')} /> : empty;
  const list = useRef<FlashListRef<Item>>(null);
  // Another filter or search is another list, which starts at its top with its totals.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [paging?.listKey, search]);
  return (
    <DataFrame {...frame} toolbar={searchBox || frame.toolbar}>
      <FlashList
        ref={list}
        data={searchIn ? all.filter((item) => matchesSearch(search, ...searchIn(item))) : all}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={slot}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          <Pile style={top || query.error ? slot : undefined}>
            <RefreshFailure query={query} />
            {top}
          </Pile>
        }
        ListEmptyComponent={query.data === undefined ? <MissingData query={query} /> : nothing}
        ListFooterComponent={paging && <NextPage {...paging} />}
        onEndReached={paging?.loadMore}
        onEndReachedThreshold={1}
        refreshControl={usePullToRefresh(query.refresh)}
        // A new record belongs in view at the top, not above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      />
      {add && <AddButton {...add} />}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingTop: space.md },
});
