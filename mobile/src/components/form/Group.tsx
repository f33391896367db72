import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { Text } from '../Text';

export const ROW_PADDING = 14;
export const ROW_HEIGHT = 48;

interface GroupProps {
  title?: string;
  /** A sentence of explanation beneath the rows. */
  hint?: string;
  children: ReactNode;
}

/** Related rows in one bordered card, split by hairlines. */
export function Group({ title, hint, children }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" aria-level={2} variant="caption" style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {hint && (
        <Text variant="secondary" style={styles.aside}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { height: 1, marginLeft: ROW_PADDING, backgroundColor: colors.border },
}));
