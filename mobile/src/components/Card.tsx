import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing, themedStyles } from '../theme';
import { Tappable } from './Tappable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? <Tappable onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderRadius: radius.lg },
  padded: { padding: spacing.md },
  flush: { overflow: 'hidden' },
}));
