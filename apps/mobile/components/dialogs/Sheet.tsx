import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { contentWidth, elevation, radius, space, themedStyles, useIsWide } from '@/styles/theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes a fixed, large height, for a list that scrolls. */
  tall?: boolean;
}

/** A modal panel: at the foot of a phone, centred on a wide screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children, tall }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.panel,
            wide && styles.floating,
            tall && styles.tall,
            { paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" grow>
              {title}
            </AppText>
            <IconButton icon="close" color="soft" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: contentWidth.form,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: palette.surface,
    ...elevation.high,
  },
  floating: { borderRadius: radius.lg },
  content: { gap: space.md, padding: 1 },
  tall: { height: 680 },
  header: { marginRight: -space.sm },
}));
