import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, spacing, themedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Rise } from './Rise';
import { Scrim } from './Scrim';

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, visible, onClose, children }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Scrim label={title} onClose={onClose} place="flex-end">
      <Rise from={160} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.heading}>
          <Text role="heading" variant="subheading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Rise>
    </Scrim>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '80%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  heading: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.md },
  title: { flex: 1 },
  content: { gap: 12, padding: spacing.md, paddingTop: 0 },
}));
