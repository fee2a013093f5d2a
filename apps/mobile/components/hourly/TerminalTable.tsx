import { toCentavos, type HourlyTerminal, type Money } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles } from '@/styles/theme';
import { NO_FIGURE } from '@/utils/format';

const ROWS_AT_A_TIME = 20;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface AmountColumn {
  heading: string;
  amountOf: (terminal: HourlyTerminal) => Money;
}

/** A row per terminal and a column per hour with sales. The names stay put while the hours scroll. */
export function TerminalTable({ terminals }: { terminals: HourlyTerminal[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  // The two halves line up only if their rows have a set height.
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const [head, cell] = [{ height: 28 * scale }, [styles.cell, { height: 64 * scale }]];

  const rows = terminals.slice(0, limit);
  const nameOf = ({ label }: HourlyTerminal): string => label ?? t('reports.hourly.noTerminal');
  const slots: AmountColumn[] = [
    ...HOURS.map((hour): AmountColumn => ({
      heading: t('reports.hourly.hour', { hour }),
      amountOf: ({ slots }) => slots[hour] ?? '0.00',
    })),
    { heading: t('reports.hourly.noTime'), amountOf: ({ noTime }) => noTime },
  ];
  const columns: AmountColumn[] = [
    { heading: t('common.total'), amountOf: ({ total }) => total },
    ...slots.filter(({ amountOf }) => rows.some((terminal) => toCentavos(amountOf(terminal)) !== 0)),
  ];

  return (
    <Pile gap="sm">
      <Row gap="none" align="flex-start">
        <View style={styles.names}>
          <AppText variant="caption" color="soft" strong style={head}>
            {t('reports.hourly.terminal')}
          </AppText>
          {rows.map((terminal, row) => (
            <View key={row} style={[cell, styles.name]}>
              <AppText variant="small" strong numberOfLines={1}>
                {nameOf(terminal)}
              </AppText>
              <AppText variant="caption" color="soft" numberOfLines={2}>
                {terminal.companyName}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.grow}>
          {columns.map(({ heading, amountOf }, column) => (
            <View key={heading} style={styles.grow}>
              <AppText variant="caption" color="soft" align="right" strong style={[head, styles.amount]}>
                {heading}
              </AppText>
              {rows.map((terminal, row) => {
                const amount = amountOf(terminal);
                const label = `${terminal.companyName}, ${nameOf(terminal)}, ${heading}: ${format.money(amount)}`;
                return (
                  <View key={row} accessible role="group" aria-label={label} style={[cell, styles.amount]}>
                    <AppText variant="small" align="right" figures strong={column === 0}>
                      {toCentavos(amount) === 0 ? NO_FIGURE : format.decimal(amount)}
                    </AppText>
                  </View>
                );
              })}
            </View>
          ))}
        </ScrollView>
      </Row>
      <AppText variant="caption" color="soft">
        {t('reports.hourly.tableNote')}
      </AppText>
      {terminals.length > limit && (
        <AppButton
          variant="plain"
          label={t('reports.hourly.showMore', { shown: limit, all: terminals.length })}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </Pile>
  );
}

const useStyles = themedStyles((palette) => ({
  names: { width: '38%', maxWidth: 240, borderRightWidth: 1, borderColor: palette.border },
  name: { paddingRight: space.sm },
  grow: { flexGrow: 1 },
  cell: { justifyContent: 'center', borderTopWidth: 1, borderColor: palette.border },
  amount: { paddingLeft: space.lg },
}));
