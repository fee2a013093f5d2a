import type { ReactElement } from 'react';
import { AppText, type InkColor } from './AppText';
import { Pile } from './Flex';

interface Props {
  label: string;
  detail?: string;
  color?: InkColor;
}

/** A row's text, with an optional second line. It takes the row's free width. */
export function RowLabel({ label, detail, color }: Props): ReactElement {
  return (
    <Pile gap="none" grow>
      <AppText color={color}>{label}</AppText>
      {detail ? (
        <AppText variant="small" color="soft">
          {detail}
        </AppText>
      ) : null}
    </Pile>
  );
}
