import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Pile } from '@/components/ui/Flex';
import { space, themedStyles } from '@/styles/theme';

/** A ruled title over rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Pile gap="sm" style={styles.section}>
      <AppText role="heading" strong style={styles.title}>
        {title}
      </AppText>
      {children}
    </Pile>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { marginBottom: space.sm },
  title: { marginBottom: space.xs, paddingBottom: space.sm, borderBottomWidth: 1, borderColor: palette.border },
}));
