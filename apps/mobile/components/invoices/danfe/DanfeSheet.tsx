import type { Danfe } from '@ffm/nfe/danfe';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LARGEST_FONT_SCALE } from '@/components/ui/AppText';
import { PANE_PADDING, PaneList, type PaneProps } from '../PaneList';
import { fitsPaperLayout, sheetEntries } from './entries';
import { SheetBand } from './SheetBand';

/** The DANFE in a pane `paneWidth` wide: as on paper where that fits, and reflowed where it does not. */
export function DanfeSheet({
  danfe,
  paneWidth,
  ...pane
}: PaneProps & { danfe: Danfe; paneWidth: number }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const room = useMemo(() => ({ width: paneWidth - 2 * PANE_PADDING, fontScale }), [paneWidth, fontScale]);
  const entries = useMemo(() => sheetEntries(danfe, room), [danfe, room]);
  const onPaper = fitsPaperLayout(room);
  return (
    <PaneList
      {...pane}
      testID="danfe"
      data={entries}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <SheetBand entry={item} onPaper={onPaper} />}
    />
  );
}
