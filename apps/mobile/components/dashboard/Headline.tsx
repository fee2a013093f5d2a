import type { Dashboard } from '@ffm/models';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePill } from '@/components/data/ChangePill';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { useBaselineTexts } from '@/hooks/dashboard/useBaselineTexts';
import { space, themedStyles } from '@/styles/theme';
import { hasComparison } from '@/utils/dashboard';

/** A longer total, of a hundred million or more, would not fit a small phone at the largest size. */
const LONGEST_DISPLAYED = 16;

/** The total, the tickets and the average ticket, each against the baseline. */
export function Headline({ dashboard, testID }: { dashboard: Dashboard; testID: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { baseline, changes } = dashboard;
  const { against, figures } = useBaselineTexts(baseline);
  const total = format.money(dashboard.total);
  const pillOf = (change: number | null): ReactNode =>
    hasComparison(baseline) && change !== null && <ChangePill change={change} />;

  return (
    <Pile>
      <Pile gap="xs">
        <Pile gap="none" accessible>
          <AppText variant="small" color="soft">
            {t('dashboard.totalSales')}
          </AppText>
          <AppText
            testID={`${testID}-total`}
            variant={total.length > LONGEST_DISPLAYED ? 'headline' : 'display'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {total}
          </AppText>
        </Pile>
        {dashboard.hasSales && (
          <Pile gap="xs" accessible>
            <Row>
              {pillOf(changes.total)}
              <AppText variant="small" color={figures ? 'text' : 'soft'} grow>
                {against}
              </AppText>
            </Row>
            {figures ? (
              <AppText variant="caption" color="soft">
                {figures}
              </AppText>
            ) : null}
          </Pile>
        )}
      </Pile>
      <Row gap="md" align="flex-start" wrap style={styles.figures}>
        <Figure testID={`${testID}-tickets`} label={t('dashboard.tickets')} value={format.number(dashboard.tickets)}>
          {pillOf(changes.tickets)}
        </Figure>
        <Figure
          testID={`${testID}-average`}
          label={t('dashboard.averageTicket')}
          value={format.money(dashboard.averageTicket)}
        >
          {pillOf(changes.averageTicket)}
        </Figure>
      </Row>
    </Pile>
  );
}

function Figure({
  label,
  value,
  testID,
  children,
}: {
  label: string;
  value: string;
  testID: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Pile gap="none" accessible style={useStyles().figure}>
      <AppText variant="caption" color="soft">
        {label}
      </AppText>
      <Row>
        <AppText testID={testID} variant="heading">
          {value}
        </AppText>
        {children}
      </Row>
    </Pile>
  );
}

const useStyles = themedStyles((palette) => ({
  figure: { flexGrow: 1 },
  figures: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.border },
}));
