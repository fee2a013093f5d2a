import type { Locale } from '@ffm/models';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/utils/format';
import { useUtcOffsets } from './useAccess';

/** Writes figures in the app's language, and times in the network's zone. */
export function useFormat(): Format {
  const locale = useTranslation().i18n.language as Locale;
  const offsets = useUtcOffsets();
  return useMemo(() => createFormat(locale, offsets), [locale, offsets]);
}
