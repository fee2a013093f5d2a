import type { Danfe } from '@ffm/nfe/danfe';
import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LARGEST_FONT_SCALE } from '@/components/ui/AppText';
import { themedStyles } from '@/styles/theme';
import { PANE_PADDING, PaneList, type PaneProps } from '../PaneList';
import { fitsPaperLayout, isItemEntry, sheetEntries, type SheetEntry } from './entries';
import { SheetBand } from './SheetBand';

export interface DanfeSheetRef {
  showItems: () => void;
}

interface Props extends PaneProps {
  danfe: Danfe;
  paneWidth: number;
  ref: Ref<DanfeSheetRef>;
}

/** The DANFE in a pane `paneWidth` wide: as on paper where that fits, and reflowed where it does not. */
export function DanfeSheet({ danfe, paneWidth, ref, ...pane }: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const room = useMemo(() => ({ width: paneWidth - 2 * PANE_PADDING, fontScale }), [paneWidth, fontScale]);
  const entries = useMemo(() => sheetEntries(danfe, room), [danfe, room]);
  const onPaper = fitsPaperLayout(room);
  const styles = useStyles();
  const list = useRef<FlashListRef<SheetEntry>>(null);
  const firstItem = entries.findIndex(isItemEntry);
  useImperativeHandle(ref, () => ({ showItems: () => void list.current?.scrollToIndex({ index: firstItem - 1 }) }));
  // The table's headings stay over its rows, until the next block's title takes their place.
  const pinned = useMemo(() => {
    const next = entries.findIndex((entry, index) => index > firstItem && !isItemEntry(entry));
    return entries[firstItem]?.type === 'headings' ? [firstItem, next].filter((index) => index >= 0) : undefined;
  }, [entries, firstItem]);
  return (
    <PaneList
      {...pane}
      ref={list}
      stickyHeaderIndices={pinned}
      testID="danfe"
      data={entries}
      getItemType={({ type }) => type}
      renderItem={({ item, target }) => (
        <View aria-hidden={target === 'StickyHeader'} style={target === 'StickyHeader' && styles.pinned}>
          <SheetBand entry={item} onPaper={onPaper} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  pinned: { marginHorizontal: PANE_PADDING, backgroundColor: palette.background },
}));
