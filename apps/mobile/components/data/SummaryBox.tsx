import type { ReactElement, ReactNode } from 'react';
import { Pile } from '@/components/ui/Flex';
import { radius, space, themedStyles } from '@/styles/theme';

/** The grey box of totals over a list. Fill it with value rows. */
export function SummaryBox({ children }: { children: ReactNode }): ReactElement {
  return (
    <Pile gap="sm" style={useStyles().box}>
      {children}
    </Pile>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: space.lg, borderRadius: radius.sm, backgroundColor: palette.muted },
}));
