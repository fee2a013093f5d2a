import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { radius, space, themedStyles } from '@/styles/theme';

interface Props {
  companyId: string;
  name: string;
  detail: string;
  place?: number;
  /** Beside the detail. */
  children?: ReactNode;
}

/** A company in a card's list. Its name is whole, since those of a chain differ only at the end. */
export function CompanyLine({ companyId, name, detail, place, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={() => router.push(`/breakdown/${companyId}`)} style={styles.line}>
      <Row gap="md" align="flex-start">
        {place !== undefined && (
          <Pile align="center" justify="center" style={styles.place}>
            <AppText variant="caption" color="primary" strong figures>
              {place}
            </AppText>
          </Pile>
        )}
        <Pile gap="none" grow>
          <AppText variant="small">{name}</AppText>
          <Row gap="none" justify="space-between" wrap>
            <AppText strong>{detail}</AppText>
            {children}
          </Row>
        </Pile>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.border },
  place: { minWidth: 24, minHeight: 24, borderRadius: radius.round, backgroundColor: palette.tint },
}));
