import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { SelectBox } from '@/components/form/SelectBox';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBiometricSwitch } from '@/hooks/auth/useBiometrics';
import { useLanguageChange } from '@/hooks/settings/useAccount';
import { usePreferences } from '@/stores/preferences';

const LANGUAGES = ['device', 'pt-BR', 'en'] as const;

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  const biometrics = useBiometricSwitch();
  const language = usePreferences((preferences) => preferences.language);
  const changeLanguage = useLanguageChange();
  return (
    <Section title={t('settings.device')}>
      {biometrics.shown && (
        <SwitchRow
          label={t('settings.biometrics')}
          detail={t('settings.biometricsDetail')}
          value={biometrics.on}
          onChange={biometrics.change}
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
