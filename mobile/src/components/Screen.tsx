import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_CLEARANCE, spacing, themedStyles } from '../theme';
import { Header, type HeaderProps } from './Header';
import { FormScrollView } from './keyboard';

interface ScreenProps extends Partial<HeaderProps> {
  children: ReactNode;
  /** False for a screen that brings its own list: its content is then neither scrolled nor padded. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Pinned beneath the content, for the screen's main button. */
  footer?: ReactNode;
  fab?: ReactNode;
}

/** A page with its header, clear of the status bar, the home bar and the keyboard. */
export function Screen({
  children,
  scroll = true,
  refreshControl,
  footer,
  fab,
  title,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }]}
    >
      {title !== undefined && <Header title={title} {...header} />}
      <View style={styles.body}>
        {scroll ? (
          <FormScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, Boolean(fab) && styles.underFab]}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {fab}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  underFab: { paddingBottom: FAB_CLEARANCE },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
