import { groupBy, toCentavos, toMoney, type HourlyTerminal, type Money } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText, LARGEST_FONT_SCALE } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { contentWidth, radius, space, themedStyles, useIsWide } from '@/styles/theme';
import { NO_FIGURE } from '@/utils/format';

const ROWS_AT_A_TIME = 20;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const NAME_WIDTH = { phone: 104, wide: 200 };
const NARROWEST_SLOT = 64;
const CHARACTER_WIDTH = 7;
/** The screen's margins and the card's padding. */
const AROUND_TABLE = 4 * space.lg;

interface Slot {
  heading: string;
  amountOf: (terminal: HourlyTerminal) => Money;
}

interface SlotPage {
  slots: Slot[];
  nameWidth: number;
  earlier?: () => void;
  later?: () => void;
}

/** The slots with sales, as many at a time as fit with no figure cut. They open on the busiest. */
function useSlotPage(terminals: HourlyTerminal[]): SlotPage {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const [chosen, setChosen] = useState<number>();
  const centavosOf = ({ amountOf }: Slot): number[] => terminals.map((terminal) => toCentavos(amountOf(terminal)));
  const all = [
    ...HOURS.map((hour): Slot => ({
      heading: t('reports.hourly.hour', { hour }),
      amountOf: ({ slots }) => slots[hour] ?? '0.00',
    })),
    { heading: t('reports.hourly.noTime'), amountOf: ({ noTime }: HourlyTerminal) => noTime },
  ].filter((slot) => centavosOf(slot).some((centavos) => centavos !== 0));

  const sums = all.map((slot) => centavosOf(slot).reduce((sum, centavos) => sum + centavos, 0));
  const largest = Math.max(0, ...all.map((slot) => Math.max(...centavosOf(slot).map(Math.abs))));
  const slotWidth = format.decimal(toMoney(largest)).length * CHARACTER_WIDTH + space.md;
  const scale = Math.min(fontScale, LARGEST_FONT_SCALE);
  const nameWidth = NAME_WIDTH[useIsWide() ? 'wide' : 'phone'] * scale;
  const room = Math.min(width, contentWidth.wide) - AROUND_TABLE - nameWidth;
  const count = Math.max(1, Math.floor(room / (Math.max(slotWidth, NARROWEST_SLOT) * scale)));
  const wanted = chosen ?? sums.indexOf(Math.max(...sums)) - Math.floor((count - 1) / 2);
  const start = Math.max(0, Math.min(wanted, all.length - count));
  return {
    slots: all.slice(start, start + count),
    nameWidth,
    earlier: start > 0 ? () => setChosen(start - count) : undefined,
    later: start + count < all.length ? () => setChosen(start + count) : undefined,
  };
}

/** A row per terminal under its company, and a column per hour with sales. */
export function TerminalTable({ terminals }: { terminals: HourlyTerminal[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const { slots, nameWidth, earlier, later } = useSlotPage(terminals);
  const companies = [...groupBy(terminals.slice(0, limit), ({ companyId }) => companyId).values()];
  return (
    <Pile gap="sm">
      <Row gap="none">
        <AppText variant="caption" color="soft" grow>
          {t('reports.hourly.tableNote')}
        </AppText>
        {(earlier ?? later) && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('reports.hourly.earlier')}
              disabled={!earlier}
              onPress={() => earlier?.()}
            />
            <IconButton
              icon="chevron-forward"
              label={t('reports.hourly.later')}
              disabled={!later}
              onPress={() => later?.()}
            />
          </>
        )}
      </Row>
      {companies.map((rows) => (
        <View key={rows[0].companyId}>
          <Pile gap="xs" style={styles.head}>
            <AppText role="heading" variant="small" strong>
              {rows[0].companyName}
            </AppText>
            <Row gap="none" aria-hidden>
              <AppText variant="caption" color="soft" strong style={{ width: nameWidth }}>
                {t('reports.hourly.terminal')}
              </AppText>
              {slots.map(({ heading }) => (
                <AppText key={heading} variant="caption" color="soft" align="right" strong grow>
                  {heading}
                </AppText>
              ))}
            </Row>
          </Pile>
          {rows.map((terminal) => (
            <TerminalRow key={terminal.terminalId} {...{ terminal, slots, nameWidth }} />
          ))}
        </View>
      ))}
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

function TerminalRow({ terminal, slots, nameWidth }: SlotPage & { terminal: HourlyTerminal }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const name = terminal.label ?? t('reports.hourly.noTerminal');
  const cell = (heading: string, amount: Money): ViewProps => ({
    accessible: true,
    role: 'group',
    'aria-label': `${terminal.companyName}, ${name}, ${heading}: ${format.money(amount)}`,
  });
  return (
    <Row gap="none" style={styles.row}>
      <View {...cell(t('common.total'), terminal.total)} style={{ width: nameWidth }}>
        <AppText variant="small">{name}</AppText>
        <AppText variant="caption" strong figures>
          {format.decimal(terminal.total)}
        </AppText>
      </View>
      {slots.map(({ heading, amountOf }) => {
        const amount = amountOf(terminal);
        return (
          <Pile key={heading} {...cell(heading, amount)} grow>
            <AppText variant="caption" align="right" figures>
              {toCentavos(amount) === 0 ? NO_FIGURE : format.decimal(amount)}
            </AppText>
          </Pile>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { marginHorizontal: -space.sm, padding: space.sm, borderRadius: radius.sm, backgroundColor: palette.muted },
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.border },
}));
