import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '@/assets/images/logo.png';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pile } from '@/components/ui/Flex';
import { useServerChoice } from '@/hooks/auth/useServer';
import { radius, space, themedStyles } from '@/styles/theme';
import { ServerForm } from './ServerForm';

interface Props {
  title?: string;
  children: ReactNode;
  /** Links under the card. */
  footer?: ReactNode;
}

/** The logo over a centred card. On a phone that knows no server yet, the card first asks for one. */
export function AuthFrame({ title, children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { address, canChange } = useServerChoice();
  const [changing, setChanging] = useState(false);
  const asksForServer = changing || address === null;
  const padding = { paddingTop: insets.top + space.xxl, paddingBottom: insets.bottom + space.xxl };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.body, padding]}>
        <Pile gap="sm" align="center">
          <Image source={logo} alt="" aria-hidden style={styles.logo} />
          <AppText role="heading" variant="headline" align="center">
            {title ?? t('common.appName')}
          </AppText>
          <AppText variant="small" color="soft" align="center">
            {t(title ? 'common.appName' : 'auth.tagline')}
          </AppText>
        </Pile>
        <Card style={styles.card}>
          {asksForServer ? <ServerForm address={address} onDone={() => setChanging(false)} /> : children}
        </Card>
        {!asksForServer && (
          <Pile gap="none">
            {footer}
            {canChange && (
              <AppButton
                variant="plain"
                icon="server-outline"
                label={t('auth.server.change', { address: address.replace(/^https:\/\//, '') })}
                onPress={() => setChanging(true)}
              />
            )}
          </Pile>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 432,
    gap: space.xl,
    paddingHorizontal: space.lg,
  },
  logo: { width: 80, height: 80, borderRadius: radius.round },
  card: { gap: space.lg, padding: space.xl, borderRadius: radius.lg },
}));
