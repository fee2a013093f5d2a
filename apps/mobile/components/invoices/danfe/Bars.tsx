import type { Barcode } from '@ffm/nfe/danfe';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { barcodeColors } from '@/styles/theme';

interface Props {
  barcode: Barcode;
  width: number | '100%';
  height: number;
  /** Runs down the screen, which is a phone's longer side. */
  upright?: boolean;
}

export function Bars({ barcode: { modules, path }, width, height, upright }: Props): ReactElement {
  const [across, down] = upright ? [1, modules] : [modules, 1];
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${across} ${down}`} preserveAspectRatio="none">
      <Rect width={across} height={down} fill={barcodeColors.ground} />
      <Path d={path} fill={barcodeColors.bar} transform={upright ? 'matrix(0 1 -1 0 1 0)' : undefined} />
    </Svg>
  );
}
