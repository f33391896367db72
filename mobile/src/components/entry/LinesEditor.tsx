import type { ChecklistLine } from '@newsletter/shared';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { FieldError } from '../form/FieldError';
import { Group, ROW_HEIGHT, ROW_PADDING } from '../form/Group';
import { Input } from '../form/Input';
import { Row } from '../form/Row';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface LinesEditorProps {
  lines: ChecklistLine[];
  onChange: (lines: ChecklistLine[]) => void;
  error?: string;
}

/** The things to bring. Each keystroke is part of the draft, so an item needs no second tap to be kept. */
export function LinesEditor({ lines, onChange, error }: LinesEditorProps): ReactElement {
  const [added, setAdded] = useState<number | null>(null);
  const lastInput = useRef<TextInput>(null);
  const add = (): void => {
    if (lines.at(-1)?.label.trim() === '') return lastInput.current?.focus();
    setAdded(lines.length);
    onChange([...lines, { label: '', was: null }]);
  };
  const reword = (at: number, label: string): void =>
    onChange(lines.map((line, index) => (index === at ? { ...line, label } : line)));

  return (
    <Group title="Things to bring">
      {lines.map(({ label }, at) => (
        <View key={at} style={styles.line}>
          <Icon name="ellipse-outline" />
          <Input
            ref={at === lines.length - 1 ? lastInput : undefined}
            aria-label={`Item ${at + 1}`}
            placeholder="Such as gym shoes"
            value={label}
            autoFocus={at === added}
            autoCapitalize="none"
            enterKeyHint="next"
            onChangeText={(text) => reword(at, text)}
            onSubmitEditing={label.trim() ? add : undefined}
            style={styles.input}
          />
          <IconButton
            icon="close-circle"
            size={20}
            tone="muted"
            label={`Remove ${label.trim() || 'item'}`}
            onPress={() => onChange(lines.filter((_, index) => index !== at))}
          />
        </View>
      ))}
      <View>
        <Row icon="add-circle" label="Add item" tone="accent" trailing={null} onPress={add} />
        <FieldError message={error} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: ROW_PADDING, paddingRight: 2 },
  input: { flex: 1, minHeight: ROW_HEIGHT, paddingHorizontal: 12 },
});
