import type { Dashboard, SilentUnit } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/dialogs/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { toneIcons } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { useFilter } from '@/hooks/core/useFilter';
import { useFormat } from '@/hooks/core/useFormat';
import { radius, space, usePalette } from '@/styles/theme';

/** Tells whether the total is complete, and opens to the units that have sent nothing. */
export function UnitsReported({
  units: { expected, reported, silent },
}: Pick<Dashboard, 'units'>): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const [open, setOpen] = useState(false);
  // With one unit, its total already says whether it reported.
  if (expected <= 1 && silent.length === 0) return null;

  const tone = silent.length > 0 ? 'warning' : 'success';
  const line = (
    <Row>
      <Icon name={toneIcons[tone]} size={18} color={tone} />
      <AppText variant="small" color={tone} grow>
        {t('dashboard.units.reported', { reported, count: expected })}
      </AppText>
      {silent.length > 0 && <Icon name="chevron-forward" size={16} color={tone} />}
    </Row>
  );
  if (silent.length === 0) return line;
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={[styles.strip, { backgroundColor: tones.warning.fill }]}>
        {line}
      </Tappable>
      {open && <SilentUnits units={silent} onClose={() => setOpen(false)} />}
    </>
  );
}

function SilentUnits({ units, onClose }: { units: SilentUnit[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { range } = useFilter();
  return (
    <Sheet title={t('dashboard.units.silent')} onClose={onClose}>
      <AppText variant="small" color="soft">
        {t('dashboard.units.silentText', { dates: format.range(range) })}
      </AppText>

      {units.map(({ companyId, name, lastSale }) => (
        <Pile key={companyId} gap="none" accessible>
          <AppText strong>{name}</AppText>
          <AppText variant="small" color="soft">
            {lastSale
              ? t('dashboard.units.lastSale', { when: `${format.date(lastSale.date)} ${lastSale.time ?? ''}`.trim() })
              : t('dashboard.units.noSale')}
          </AppText>
        </Pile>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.sm },
});
