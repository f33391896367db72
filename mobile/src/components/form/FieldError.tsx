import type { ReactElement } from 'react';
import { Text } from '../Text';
import { ROW_PADDING } from './Group';

const PLACE = { paddingHorizontal: ROW_PADDING, paddingBottom: 10 };

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="note" tone="danger" style={PLACE}>
      {message}
    </Text>
  );
}
