import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MultiChoiceSheet } from '@/components/dialogs/ChoiceSheet';
import { centred } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFilter } from '@/hooks/core/useFilter';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles, useHasLargeText, useIsWide, type ContentWidth } from '@/styles/theme';
import { shortenName } from '@/utils/names';
import { presets } from '@/utils/periods';
import { RangeSheet } from './RangeSheet';

const LONGEST_SHORT_DATES = 15;
const LONGEST_BESIDE_PERIODS = 42;

interface Props {
  width?: ContentWidth;
  /** For a screen about one company, which is named instead of chosen. */
  companyId?: string;
}

export function FilterBar({ width = 'reading', companyId }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const filter = useFilter();
  const { choices, nameOf, summarize } = useCompanyChoices();
  const [open, setOpen] = useState<'companies' | 'range' | null>(null);
  // Someone who sees one company reads its name, not "All companies".
  const companies = summarize(choices.length === 1 ? choices.map(({ value }) => value) : filter.companyIds);
  const dates = useFormat().range(filter.range);
  const isLarge = useHasLargeText();
  const isRoomy = wide && width === 'wide';
  const fit = (name: string): string => (isRoomy ? name : shortenName(name));
  const named = fit(companyId ? (nameOf(companyId) ?? '') : companies);
  // Where the company and the dates would be squeezed beside the periods, they take a row of their own.
  const oneRow = isRoomy || (wide && !isLarge && named.length + dates.length <= LONGEST_BESIDE_PERIODS);
  // Dates with their years take a line of their own. A company's long name wraps beside short ones.
  const wraps = !wide && dates.length > LONGEST_SHORT_DATES;
  const close = (): void => setOpen(null);

  return (
    <View testID="filter-bar" style={styles.panel}>
      <View style={[styles.rows, centred(width), oneRow && styles.oneRow]}>
        <Row role="radiogroup" aria-label={t('filter.period')} gap="xs" wrap style={oneRow && styles.widePresets}>
          {[...presets, 'custom' as const].map((preset) => (
            <Chip
              key={preset}
              label={t(`filter.presets.${preset}`)}
              selected={filter.period.preset === preset}
              onPress={() => (preset === 'custom' ? setOpen('range') : filter.change({ period: { preset } }))}
              grow
            />
          ))}
        </Row>
        <Row
          gap="none"
          justify="space-between"
          wrap={wraps}
          grow={oneRow}
          style={[styles.choices, !oneRow && styles.tucked]}
        >
          {companyId ? (
            <AppText variant="small" strong inBar style={[styles.shrink, styles.chosen]}>
              {named}
            </AppText>
          ) : (
            <Tappable
              aria-label={`${t('common.companies')}: ${companies}`}
              onPress={() => setOpen('companies')}
              style={styles.shrink}
            >
              <Row gap="xs">
                <Icon name={filter.companyIds.length > 0 ? 'funnel' : 'business-outline'} size={16} />
                <AppText variant="small" color="primary" strong inBar style={[styles.shrink, styles.chosen]}>
                  {named}
                </AppText>
                <Icon name="chevron-down" size={16} />
              </Row>
            </Tappable>
          )}
          <Tappable aria-label={`${t('filter.period')}: ${dates}`} onPress={() => setOpen('range')}>
            <Row gap="xs">
              <Icon name="calendar-outline" size={16} />
              <AppText variant="small" color="primary" inBar>
                {dates}
              </AppText>
            </Row>
          </Tappable>
        </Row>
      </View>
      {open === 'companies' && (
        <MultiChoiceSheet
          title={t('common.companies')}
          options={choices}
          values={filter.companyIds}
          allLabel={t('filter.allCompanies')}
          // Every company ticked is "all", which also takes in those added later.
          onChange={(ids) => filter.change({ companyIds: ids.length === choices.length ? [] : ids })}
          onClose={close}
        />
      )}
      {open === 'range' && (
        <RangeSheet
          range={filter.range}
          onChange={(range) => filter.change({ period: { preset: 'custom', ...range } })}
          onClose={close}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { backgroundColor: palette.tint },
  rows: { paddingHorizontal: space.lg, paddingTop: space.xs },
  oneRow: { flexDirection: 'row', gap: space.lg, paddingBottom: space.xs },
  widePresets: { minWidth: 328 },
  choices: { columnGap: space.md },
  chosen: { paddingVertical: space.xs },
  tucked: { marginTop: -space.xs },
  shrink: { flexShrink: 1, maxWidth: '100%' },
}));
