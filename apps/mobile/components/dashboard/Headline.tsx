import type { Dashboard } from '@ffm/models';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePill } from '@/components/data/ChangePill';
import { AppText, LARGEST_FONT_SCALE } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { useBaselineTexts } from '@/hooks/dashboard/useBaselineTexts';
import { space, themedStyles, typeSize } from '@/styles/theme';
import { hasComparison } from '@/utils/dashboard';

/** Of a bold figure, as a part of its type size. */
const CHARACTER_WIDTH = 0.6;

interface Props {
  dashboard: Dashboard;
  testID: string;
}

function Change({ dashboard, of }: Pick<Props, 'dashboard'> & { of: keyof Dashboard['changes'] }): ReactNode {
  const change = dashboard.changes[of];
  return hasComparison(dashboard.baseline) && change !== null && <ChangePill change={change} />;
}

/** The total against the baseline. It is as large as fits whole in `width`. */
export function Headline({ dashboard, testID, width }: Props & { width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { against, figures } = useBaselineTexts(dashboard.baseline);
  const total = useFormat().money(dashboard.total);
  const largest = Math.floor(width / (total.length * CHARACTER_WIDTH));
  const fontSize = Math.min(largest, typeSize.xxxl);

  return (
    <Pile gap="xs">
      <Pile gap="none" accessible>
        <AppText variant="small" color="soft">
          {t('dashboard.totalSales')}
        </AppText>
        <AppText
          testID={`${testID}-total`}
          variant="display"
          maxFontSizeMultiplier={Math.min(largest / fontSize, LARGEST_FONT_SCALE)}
          style={{ fontSize }}
        >
          {total}
        </AppText>
      </Pile>
      {dashboard.hasSales && (
        <Pile gap="xs" accessible>
          <Row gap="none" wrap style={styles.line}>
            <Change dashboard={dashboard} of="total" />
            <AppText variant="small" color={figures ? 'text' : 'soft'} style={styles.shrink}>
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
  );
}

/** The tickets and the average ticket, each against the baseline. */
export function TicketFigures({ dashboard, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md" align="flex-start" wrap style={useStyles().figures}>
      <Figure testID={`${testID}-tickets`} label={t('dashboard.tickets')} value={format.number(dashboard.tickets)}>
        <Change dashboard={dashboard} of="tickets" />
      </Figure>
      <Figure
        testID={`${testID}-average`}
        label={t('dashboard.averageTicket')}
        value={format.money(dashboard.averageTicket)}
      >
        <Change dashboard={dashboard} of="averageTicket" />
      </Figure>
    </Row>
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
      <Row>
        <AppText variant="caption" color="soft">
          {label}
        </AppText>
        {children}
      </Row>
      <AppText testID={testID} variant="heading">
        {value}
      </AppText>
    </Pile>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { columnGap: space.sm, rowGap: space.xs },
  shrink: { flexShrink: 1 },
  figure: { flexGrow: 1 },
  figures: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.border },
}));
