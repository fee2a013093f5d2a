import type { Dashboard } from '@ffm/models';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { useIsWide } from '@/styles/theme';
import { openPoints } from '@/utils/dashboard';
import { Headline } from './Headline';
import { PeriodChart } from './PeriodChart';

interface Props {
  dashboard: Dashboard;
  /** The figures' test ids start with it. */
  testID: string;
  /** Goes under the figures. */
  children?: ReactNode;
}

/** The headline figures over the period's chart, or beside it on a wide screen. */
export function SalesCard({ dashboard, testID, children }: Props): ReactElement {
  const sideBySide = useIsWide() && openPoints(dashboard.chart).length > 0;
  const figures = (
    <>
      <Headline dashboard={dashboard} testID={testID} />
      {children}
    </>
  );
  if (!sideBySide) {
    return (
      <Card>
        {figures}
        <PeriodChart dashboard={dashboard} height={112} />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="xxxl" align="stretch">
        <Pile justify="space-between" style={styles.figures}>
          {figures}
        </Pile>
        <Pile grow>
          <PeriodChart dashboard={dashboard} height={190} />
        </Pile>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { width: 320 },
});
