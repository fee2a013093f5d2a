import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pile } from '@/components/ui/Flex';
import { useBottomInset } from '@/hooks/core/useBottomInset';
import { space } from '@/styles/theme';
import { centred } from './Screen';

/** A screen's main action, fixed under its scrolling content and clear of the home bar. */
export function ActionFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset() + space.md;
  return <Pile style={[styles.footer, centred('form'), { paddingBottom }]}>{children}</Pile>;
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
