import { toCentavos, type SalesFigures } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChangePill } from '@/components/data/ChangePill';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { space } from '@/styles/theme';

const SIDES = ['a', 'b'] as const;
type Side = (typeof SIDES)[number];
export type Sides<Value> = Record<Side, Value>;

export function hasSales({ total, tickets }: SalesFigures): boolean {
  return tickets > 0 || toCentavos(total) !== 0;
}

interface OwnDatesProps {
  labels: Sides<string>;
  picker: (side: Side, onClose: () => void) => ReactElement;
}

/** The two dates of a tab that does not follow the filter's period. */
export function OwnDates({ labels, picker }: OwnDatesProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Side | null>(null);
  return (
    <Pile gap="none">
      <AppText variant="caption" color="soft">
        {t('bi.ownDates')}
      </AppText>
      <Row wrap gap="none" style={styles.chips}>
        {SIDES.map((side) => (
          <Chip key={side} kind="menu" label={`${side.toUpperCase()}: ${labels[side]}`} onPress={() => setOpen(side)} />
        ))}
      </Row>
      {open && picker(open, () => setOpen(null))}
    </Pile>
  );
}

interface SideBySideProps {
  labels: Sides<string>;
  figures: Sides<SalesFigures>;
  /** Left out where the two cannot be compared yet. */
  change?: { label: string; delta: number | null };
}

export function SideBySide({ labels, figures, change }: SideBySideProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row wrap align="flex-start">
        {SIDES.map((side) => {
          const { total, tickets, averageTicket } = figures[side];
          const lines = [
            [t('reports.sales'), format.money(total)],
            [t('dashboard.tickets'), format.number(tickets)],
            [t('dashboard.averageTicket'), format.money(averageTicket)],
          ];
          return (
            <Pile key={side} gap="sm" style={styles.side}>
              <AppText role="heading" color="primary" strong>
                {labels[side]}
              </AppText>
              {lines.map(([label, value]) => (
                <Pile key={label} gap="none" accessible>
                  <AppText variant="caption" color="soft">
                    {label}
                  </AppText>
                  <AppText variant="small" strong figures>
                    {value}
                  </AppText>
                </Pile>
              ))}
            </Pile>
          );
        })}
      </Row>
      {change && <ValueRow label={change.label} value={<ChangePill change={change.delta} />} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.sm },
  // Sized by content, so that a long total never breaks in the middle.
  side: { flexGrow: 1 },
});
