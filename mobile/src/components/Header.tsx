import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has a chevron and a form a cross. With neither, the title is a tab's large one. */
  leading?: 'back' | 'close';
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, !leading && styles.large]}>
      {leading && (
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={leading === 'back' ? 'Back' : 'Close'}
          size={28}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={leading ? 'subheading' : 'display'}
          center={Boolean(leading)}
          maxScale={leading ? undefined : 1.5}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant={leading ? 'secondary' : 'row'} tone="muted" center={Boolean(leading)} maxScale={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  large: { minHeight: 64, paddingLeft: spacing.md, paddingTop: 12, paddingBottom: spacing.sm },
  titles: { flex: 1 },
  actions: { minWidth: TOUCH, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
