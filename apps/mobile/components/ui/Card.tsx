import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { elevation, radius, space, themedStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) return <Tappable {...props} onPress={onPress} style={[styles.card, style]} />;
  return <View {...props} style={[styles.card, style]} />;
}

interface TitledCardProps extends Omit<CardProps, 'onPress'> {
  title: string;
  icon?: IconName;
  /** Adds a chevron, and makes the title row open more. */
  onOpen?: () => void;
}

export function TitledCard({ title, icon, onOpen, children, ...props }: TitledCardProps): ReactElement {
  const styles = useStyles();
  const heading = (
    <Row>
      {icon && <Icon name={icon} />}
      <AppText role={onOpen ? undefined : 'heading'} strong grow>
        {title}
      </AppText>
      {onOpen && <Icon name="chevron-forward" size={18} color="soft" />}
    </Row>
  );
  return (
    <Card {...props}>
      {onOpen ? (
        <Tappable onPress={onOpen} style={styles.link}>
          {heading}
        </Tappable>
      ) : (
        heading
      )}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    justifyContent: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    ...elevation.low,
  },
  link: { marginVertical: -space.md + 1 },
}));
