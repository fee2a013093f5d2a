import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { askToConfirm } from '@/stores/overlays';

/** Asks before the user leaves a screen with unsaved changes. */
export function useDiscardQuestion(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function askBefore(action: NavigationAction): Promise<void> {
    const discard = await askToConfirm({
      title: t('common.discard.title'),
      text: t('common.discard.text'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
    if (discard) navigation.dispatch(action);
    // The browser's Back button has already changed the address, and a second press would leave without asking.
    else if (Platform.OS === 'web' && action.type === 'RESET') window.history.forward();
  }
  usePreventRemove(unsaved, ({ data }) => void askBefore(data.action));

  // A browser asks in its own words before it reloads or closes the page.
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const hold = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [unsaved]);
}
