import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { FilterBar } from '@/components/filter/FilterBar';
import { Pile } from '@/components/ui/Flex';
import { usePullToRefresh } from '@/hooks/core/usePullToRefresh';
import type { Loaded } from '@/hooks/core/useServerData';
import { space, useIsWide } from '@/styles/theme';
import { MissingData, OutdatedVeil, RefreshFailure, useFreshnessLine } from './Freshness';
import { centred, Screen, ScrollBody, type ScreenProps } from './Screen';

export interface DataFrameProps<Data> extends ScreenProps {
  query: Loaded<Data>;
  /** False leaves out the filter bar and the "last updated" time; a `companyId` fixes its company. */
  filter?: boolean | { companyId: string };
  /** The screen's own controls, fixed under the filter bar: a search box, chips, a sort. */
  toolbar?: ReactNode;
}

/** Everything around a data screen's scrolling content. */
export function DataFrame({
  query,
  filter = true,
  toolbar,
  children,
  ...screen
}: DataFrameProps<unknown> & { children: ReactNode }): ReactElement {
  const freshness = useFreshnessLine(query, screen.subtitle);
  const { t } = useTranslation();
  const { width = 'reading' } = screen;
  // A mouse cannot pull to refresh.
  const refreshButton = useIsWide() && filter && (
    <IconButton icon="refresh" label={t('common.refresh')} onPress={query.refresh} />
  );
  return (
    <Screen
      {...screen}
      subtitle={filter ? freshness : screen.subtitle}
      actions={
        <>
          {refreshButton}
          {screen.actions}
        </>
      }
      asOf={query.updatedAt}
    >
      {filter && <FilterBar width={width} {...(filter !== true && filter)} />}
      {toolbar ? (
        <Pile gap="xs" style={[styles.toolbar, centred(width)]}>
          {toolbar}
        </Pile>
      ) : null}
      <OutdatedVeil query={query}>{children}</OutdatedVeil>
    </Screen>
  );
}

interface Props<Data> extends DataFrameProps<Data> {
  children: (data: Data) => ReactNode;
}

/** A report under the filter bar, with its loading, error and offline states and pull to refresh. */
export function DataScreen<Data>({ children, ...frame }: Props<Data>): ReactElement {
  const { query, width } = frame;
  return (
    <DataFrame {...frame}>
      <ScrollBody width={width} refreshControl={usePullToRefresh(query.refresh)}>
        <RefreshFailure query={query} />
        {query.data === undefined ? <MissingData query={query} /> : children(query.data)}
      </ScrollBody>
    </DataFrame>
  );
}

/** One record, with no filter bar. */
export function DetailScreen<Data>(props: Props<Data>): ReactElement {
  return <DataScreen filter={false} {...props} />;
}

/** Holds back a screen that needs its data before it starts, such as a form that edits a record. */
export function WhenLoaded<Data>({
  title,
  query,
  children,
}: Pick<Props<Data>, 'title' | 'query' | 'children'>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <MissingData query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
