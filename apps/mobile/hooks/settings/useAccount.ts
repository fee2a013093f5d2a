import type { Locale, PasswordChange } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { currentLocale } from '@/locales';
import { signOut } from '@/services/core/session';
import { meService, signInService } from '@/services/entities/accounts';
import { showToast } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { goBack } from '@/utils/navigation';

export function useSignOut(): Write<void, void> {
  return useWrite([], signOut);
}

/** The server words alerts and mail, so it is told too. */
export function useLanguageChange(): Write<Locale | 'device', void> {
  return useWrite(['notifications'], async (choice: Locale | 'device') => {
    const language = choice === 'device' ? null : choice;
    usePreferences.setState({ language });
    await meService.update({ body: { locale: language ?? currentLocale() } });
  });
}

export function usePasswordChange(): Write<PasswordChange, void> {
  const { t } = useTranslation();
  return useWrite([], async (body: PasswordChange) => {
    await signInService.changePassword({ body });
    showToast(t('settings.password.done'));
    goBack();
  });
}
