import type { Barcode } from '@ffm/nfe/danfe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, PixelRatio, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { barcodeColors, space, themedStyles } from '@/styles/theme';
import { Bars } from './Bars';

const WIDEST_MODULE = 3;
const BAR_LENGTH = 180;

interface Props {
  barcode: Barcode;
  caption: string;
  onClose: () => void;
}

function FittedBars({ barcode, room }: { barcode: Barcode; room: LayoutRectangle }): ReactElement {
  const upright = room.height > room.width;
  // A scanner needs every module to be the same whole number of pixels.
  const widest = Math.min(Math.max(room.width, room.height) / barcode.modules, WIDEST_MODULE);
  const length = (Math.max(Math.floor(widest * PixelRatio.get()), 1) / PixelRatio.get()) * barcode.modules;
  const [width, height] = upright ? [BAR_LENGTH, length] : [length, BAR_LENGTH];
  return <Bars barcode={barcode} width={width} height={height} upright={upright} />;
}

/** The barcode on the whole screen, along its longer side. */
export function LargeBarcode({ barcode, caption, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [room, setRoom] = useState<LayoutRectangle>();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('invoices.barcode.title')}
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <Row style={styles.header}>
          <AppText variant="small" strong figures grow>
            {caption}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <View
          testID="large-barcode"
          role="img"
          aria-label={t('invoices.barcode.title')}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
          style={styles.stage}
        >
          {room && <FittedBars barcode={barcode} room={room} />}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: barcodeColors.ground },
}));
