import { DANFE_WORDING, encodeAccessKey, type DanfeHeader } from '@ffm/nfe/danfe';
import { setStringAsync } from 'expo-clipboard';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { showToast } from '@/stores/overlays';
import { barcodeColors, space, themedStyles, useHasLargeText } from '@/styles/theme';
import { Bars } from './Bars';
import { LargeBarcode } from './LargeBarcode';
import { useSheetStyles } from './sheetStyles';

interface Props {
  header: DanfeHeader;
  onPaper: boolean;
}

function Issuer({ header, onPaper }: Props): ReactElement {
  const [sheet, styles] = [useSheetStyles(), useStyles()];
  return (
    <View style={[sheet.box, onPaper ? styles.issuer : sheet.fill]}>
      <AppText variant="caption" color="soft" style={onPaper ? sheet.paperLabel : sheet.label}>
        {DANFE_WORDING.issuer}
      </AppText>
      <Pile gap="xs" justify="center" style={styles.issuerText}>
        <AppText align="center" strong selectable>
          {header.issuerName}
        </AppText>
        <AppText variant="caption" align="center" selectable>
          {header.issuerAddress.join('\n')}
        </AppText>
      </Pile>
    </View>
  );
}

function Title({ header, onPaper }: Props): ReactElement {
  const [sheet, styles] = [useSheetStyles(), useStyles()];
  return (
    <Pile
      gap="sm"
      align="center"
      justify="space-around"
      wrap={!onPaper}
      style={[sheet.box, onPaper ? styles.title : styles.titleBand]}
    >
      <View style={!onPaper && styles.name}>
        <AppText role="heading" variant="title" align="center">
          {DANFE_WORDING.name}
        </AppText>
        <AppText variant="caption" align="center" style={sheet.paperLabel}>
          {DANFE_WORDING.fullName}
        </AppText>
      </View>
      <Row gap="xs">
        <AppText variant="caption" style={sheet.paperLabel}>
          {DANFE_WORDING.directions.join('\n')}
        </AppText>
        <AppText strong style={styles.direction}>
          {header.direction}
        </AppText>
      </Row>
      <AppText variant={onPaper ? 'small' : 'caption'} align="center" strong selectable>
        {`${header.number}\n${header.series}`}
      </AppText>
    </Pile>
  );
}

function AccessKey({ header: { accessKey, keyGroups }, onPaper }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, styles] = [useSheetStyles(), useStyles()];
  const [enlarged, setEnlarged] = useState(false);
  const barcode = useMemo(() => encodeAccessKey(accessKey), [accessKey]);
  // Two halves that do not break inside, so that the key wraps only in its middle. A large half fits no line.
  const joint = useHasLargeText() ? ' ' : '\u00a0';
  const grouped = [keyGroups.slice(0, 6), keyGroups.slice(6)].map((half) => half.join(joint)).join(' ');

  async function copy(): Promise<void> {
    const copied = await setStringAsync(accessKey).catch(() => false);
    showToast(t(copied ? 'invoices.key.copied' : 'invoices.key.notCopied'), { tone: copied ? 'success' : 'danger' });
  }

  return (
    <View style={[sheet.box, sheet.fill, styles.key]}>
      <Tappable aria-label={t('invoices.barcode.enlarge')} onPress={() => setEnlarged(true)}>
        <Row style={styles.barsRow}>
          <View style={[sheet.fill, styles.bars]}>
            <Bars barcode={barcode} width="100%" height={48} />
          </View>
          <Icon name="expand-outline" />
        </Row>
      </Tappable>
      <Tappable onPress={copy} style={styles.keyBox}>
        <Row>
          <View style={sheet.fill}>
            <AppText variant="caption" color="soft" style={onPaper ? sheet.paperLabel : sheet.label}>
              {DANFE_WORDING.accessKey}
            </AppText>
            <AppText variant={onPaper ? 'caption' : 'small'} strong>
              {grouped}
            </AppText>
          </View>
          <View role="img" aria-label={t('invoices.key.copy')}>
            <Icon name="copy-outline" />
          </View>
        </Row>
      </Tappable>
      <AppText variant="caption" color="soft" align="center" style={[sheet.label, styles.lookUp]}>
        {DANFE_WORDING.lookUp}
      </AppText>
      {enlarged && <LargeBarcode barcode={barcode} caption={grouped} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

/** The three boxes at the head of a DANFE: side by side as on paper, or one under another. */
export function Identity(props: Props): ReactElement {
  const [sheet, styles] = [useSheetStyles(), useStyles()];
  const boxes = [Issuer, Title, AccessKey].map((Box, index) => <Box key={index} {...props} />);
  return (
    <View style={styles.top}>
      {(props.onPaper ? [boxes] : boxes).map((band, index) => (
        <View key={index} style={sheet.band}>
          {band}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  top: { borderTopWidth: 1, borderColor: palette.fieldBorder },
  issuer: { width: '36%' },
  issuerText: { flexGrow: 1, paddingVertical: space.xs },
  title: { width: '18%' },
  titleBand: { flex: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  name: { width: 112 },
  direction: { paddingHorizontal: space.xs + 2, borderWidth: 1, borderColor: palette.text },
  key: { paddingHorizontal: 0, paddingVertical: 0 },
  barsRow: { paddingRight: space.sm },
  bars: { paddingVertical: space.sm, backgroundColor: barcodeColors.ground },
  keyBox: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.fieldBorder,
  },
  lookUp: { padding: space.sm },
}));
