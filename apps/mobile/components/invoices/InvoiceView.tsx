import type { InvoiceDetail } from '@ffm/models';
import { describeDanfe, type DanfeMark } from '@ffm/nfe/danfe';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RefreshFailure } from '@/components/layout/Freshness';
import { centred, Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Loaded } from '@/hooks/core/useServerData';
import { contentWidth, space, useIsWide, usePalette } from '@/styles/theme';
import { DanfeSheet, type DanfeSheetRef } from './danfe/DanfeSheet';
import { InvoiceExports } from './InvoiceExports';
import { InvoiceOverview } from './InvoiceOverview';
import { INVOICE_TONES } from './InvoicePills';
import { PANE_PADDING } from './PaneList';
import { PriceCheck } from './PriceCheck';
import { Timeline } from './Timeline';

const PANES = ['danfe', 'timeline', 'prices'] as const;
type Pane = (typeof PANES)[number];

const SIDE_WIDTH = 340;
const LEAST_WIDTH_FOR_TWO_PANES = 1200;

/** Stays in view while the sheet scrolls, as the watermark does on each printed sheet. */
function MarkStrip({ kind }: Pick<DanfeMark, 'kind'>): ReactElement {
  const { t } = useTranslation();
  const { text, fill } = usePalette().tones[INVOICE_TONES[kind]];
  return (
    <AppText
      role="alert"
      variant="small"
      align="center"
      strong
      style={[styles.strip, { backgroundColor: text, color: fill }]}
    >
      {t(`invoices.marks.${kind}`)}
    </AppText>
  );
}

/** The DANFE with its events and prices: beside it on a wide screen, and one at a time on a phone. */
export function InvoiceView({ invoice, query }: { invoice: InvoiceDetail; query: Loaded<unknown> }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - insets.left - insets.right, contentWidth.sheet);
  const sideBySide = width >= LEAST_WIDTH_FOR_TWO_PANES;
  const danfe = useMemo(() => describeDanfe(invoice.document), [invoice.document]);
  const sheet = useRef<DanfeSheetRef>(null);
  const [chosen, choose] = useState<Pane>('danfe');
  const panes = sideBySide ? PANES.slice(1) : PANES;
  const pane = panes.includes(chosen) ? chosen : 'timeline';

  const chooser = (
    <SegmentedControl
      label={t('invoices.panes.label')}
      options={panes.map((value) => ({ value, label: t(`invoices.panes.${value}`) }))}
      value={pane}
      onChange={choose}
    />
  );
  const overview = (
    <Pile style={styles.overview}>
      <RefreshFailure query={query} />
      <InvoiceOverview
        invoice={invoice}
        onShowItems={() => sheet.current?.showItems()}
        onShowPrices={() => choose('prices')}
      />
      {sideBySide && chooser}
    </Pile>
  );
  const { refresh } = query;
  const Aside = pane === 'prices' ? PriceCheck : Timeline;

  return (
    <Screen
      title={t('invoices.invoiceNumbered', { number: invoice.number })}
      subtitle={invoice.issuerName}
      width="sheet"
      asOf={query.updatedAt}
      actions={<InvoiceExports invoice={invoice} labelled={useIsWide()} />}
    >
      {danfe.marks.map(({ kind }) => (
        <MarkStrip key={kind} kind={kind} />
      ))}
      {sideBySide ? (
        <Row grow gap="none" align="stretch" style={centred('sheet')}>
          <Pile grow>
            <DanfeSheet ref={sheet} danfe={danfe} paneWidth={width - SIDE_WIDTH} refresh={refresh} />
          </Pile>
          <View style={styles.side}>
            <Aside invoice={invoice} header={overview} refresh={refresh} />
          </View>
        </Row>
      ) : (
        <>
          <View style={styles.chooser}>{chooser}</View>
          {pane === 'danfe' ? (
            <DanfeSheet ref={sheet} danfe={danfe} paneWidth={width} header={overview} refresh={refresh} />
          ) : (
            <Aside invoice={invoice} refresh={refresh} />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { marginBottom: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs + 2 },
  chooser: { paddingHorizontal: PANE_PADDING, paddingVertical: space.xs },
  overview: { paddingBottom: space.md },
  side: { width: SIDE_WIDTH },
});
