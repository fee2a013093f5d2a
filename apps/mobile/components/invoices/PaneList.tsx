import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useBottomInset } from '@/hooks/core/useBottomInset';
import { usePullToRefresh } from '@/hooks/core/usePullToRefresh';
import { space } from '@/styles/theme';

export const PANE_PADDING = space.md;

export interface PaneProps {
  /** Scrolls with the pane. */
  header?: ReactElement;
  refresh: () => Promise<unknown>;
}

/** The scrolling list of one pane of the invoice screen. */
export function PaneList<Item>({
  header,
  refresh,
  ...list
}: PaneProps & FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const paddingBottom = useBottomInset() + space.xxl;
  return (
    <FlashList
      {...list}
      // The keyboard can scroll it even where it holds no control.
      tabIndex={0}
      ListHeaderComponent={header}
      refreshControl={usePullToRefresh(refresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PANE_PADDING, paddingTop: space.sm, paddingBottom }}
    />
  );
}
