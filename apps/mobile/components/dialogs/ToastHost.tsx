import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { hideToast, useOverlays } from '@/stores/overlays';
import { contentWidth, elevation, radius, space } from '@/styles/theme';

const VISIBLE_MS = 5000;
// Clears the tab bar, the add button and a form's save button.
const LIFT = 140;

/** Shows the message of `showToast`. */
export function ToastHost(): ReactElement {
  const toast = useOverlays((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + LIFT;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <Tappable
          style={[styles.toast, !toast.onPress && styles.passive]}
          onPress={() => {
            hideToast();
            toast.onPress?.();
          }}
        >
          <Notice text={toast.text} tone={toast.tone} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: contentWidth.form, borderRadius: radius.sm, ...elevation.high },
  passive: { pointerEvents: 'none' },
});
