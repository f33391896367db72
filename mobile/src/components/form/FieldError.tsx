import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ROW_PADDING } from './Group';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" style={styles.error}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="note" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: ROW_PADDING, paddingBottom: 10 },
  message: { flex: 1 },
});
