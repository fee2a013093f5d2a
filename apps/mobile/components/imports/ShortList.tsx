import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';

const FIRST_SHOWN = 5;
const SHOWN_PER_TAP = 100;

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** The start of a list that may run to thousands, so that what follows it stays within reach. */
export function ShortList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const next = Math.min(items.length - shown, SHOWN_PER_TAP);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {next > 0 && (
        <AppButton
          variant="plain"
          label={t('imports.preview.showMore', { count: next })}
          onPress={() => setShown(shown + next)}
        />
      )}
    </>
  );
}
