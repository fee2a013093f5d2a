import type { Dashboard } from '@ffm/models';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { space, useIsWide } from '@/styles/theme';
import { openPoints } from '@/utils/dashboard';
import { Headline, TicketFigures } from './Headline';
import { PeriodChart } from './PeriodChart';

interface Props {
  dashboard: Dashboard;
  /** The figures' test ids start with it. */
  testID: string;
  /** Goes under the total. */
  children?: ReactNode;
}

const FIGURES_WIDTH = 340;
/** The screen's margins, and the card's padding and border. */
const AROUND_CARD = 4 * space.lg + 2;

/** The total over the period's chart and its tickets, or the figures beside the chart on a wide screen. */
export function SalesCard({ dashboard, testID, children }: Props): ReactElement {
  const sideBySide = useIsWide() && openPoints(dashboard.chart).length > 0;
  const { width } = useWindowDimensions();
  const figures = { dashboard, testID };
  if (!sideBySide) {
    return (
      <Card>
        <Headline {...figures} width={width - AROUND_CARD} />
        {children}
        <PeriodChart dashboard={dashboard} height={112} />
        <TicketFigures {...figures} />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="xxxl" align="flex-start">
        <Pile gap="lg" style={styles.figures}>
          <Headline {...figures} width={FIGURES_WIDTH} />
          {children}
          <TicketFigures {...figures} />
        </Pile>
        <Pile grow>
          <PeriodChart dashboard={dashboard} height={190} />
        </Pile>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { width: FIGURES_WIDTH },
});
