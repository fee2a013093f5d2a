import '@/locales';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { queryClient } from '@/services/core/queryClient';
import { usePalette, useScheme } from '@/styles/theme';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { primary, background, surface, text, border } = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, primary, background, card: surface, text, border };
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors }}>{children}</ThemeProvider>
    </QueryClientProvider>
  );
}
