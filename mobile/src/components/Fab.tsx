import type { ReactElement } from 'react';
import { radius, spacing, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface FabProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shows the label beside the icon. */
  extended?: boolean;
}

export function Fab({ icon, label, onPress, extended }: FabProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.fab, extended && styles.extended]}>
      <Icon name={icon} size={extended ? 24 : 28} tone="onFill" />
      {extended && (
        <Text variant="strong" tone="onFill" maxScale={1.5}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    minWidth: 56,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
    boxShadow: '0 2px 8px #00000040',
  },
  extended: { paddingLeft: 18, paddingRight: 22 },
}));
