import type { Locale } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { SelectBox } from '@/components/form/SelectBox';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHasBiometrics } from '@/hooks/auth/useBiometrics';
import { useWrite } from '@/hooks/core/useWrite';
import { currentLocale } from '@/locales';
import { setBiometricLock } from '@/services/core/biometrics';
import { meService } from '@/services/entities/accounts';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const LANGUAGES = ['device', 'pt-BR', 'en'] as const;

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  const hasBiometrics = useHasBiometrics();
  const locks = useSession(({ biometricLock }) => biometricLock);
  const language = usePreferences((preferences) => preferences.language);
  // The server words alerts and mail, so it is told too.
  const changeLanguage = useWrite(['notifications'], async (choice: Locale | 'device') => {
    usePreferences.setState({ language: choice === 'device' ? null : choice });
    await meService.update({ body: { locale: usePreferences.getState().language ?? currentLocale() } });
  });
  return (
    <Section title={t('settings.device')}>
      {(hasBiometrics || locks) && (
        <SwitchRow
          label={t('settings.biometrics')}
          detail={t('settings.biometricsDetail')}
          value={locks}
          onChange={setBiometricLock}
        />
      )}
      <SelectBox
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={language ?? 'device'}
        onChange={changeLanguage.attempt}
      />
    </Section>
  );
}
