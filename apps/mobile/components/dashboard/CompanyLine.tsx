import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { radius, themedStyles } from '@/styles/theme';

interface Props {
  companyId: string;
  name: string;
  detail: string;
  place?: number;
  /** On the right. */
  children?: ReactNode;
}

/** A company in a card's list. It opens the company's detail. */
export function CompanyLine({ companyId, name, detail, place, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={() => router.push(`/breakdown/${companyId}`)}>
      <Row gap="md">
        {place !== undefined && (
          <Pile align="center" justify="center" style={styles.place}>
            <AppText variant="caption" color="primary" strong figures>
              {place}
            </AppText>
          </Pile>
        )}
        <Pile gap="none" grow>
          <AppText variant="small" strong numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" color="soft">
            {detail}
          </AppText>
        </Pile>
        {children}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { minWidth: 28, minHeight: 28, borderRadius: radius.round, backgroundColor: palette.tint },
}));
