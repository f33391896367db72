import { markChecked } from '@newsletter/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { askToConfirm, Badge, Button, Group, Row, Screen, showToast, Text } from '../../components';
import type { StackProps } from '../../navigation/routes';
import { deleteEntry, saveEntry, useEntry } from '../../store/records';
import { KIND_LABELS, spacing, useTheme } from '../../theme';
import { EntryChecklist } from './EntryChecklist';
import { EntryAbout, EntryWhen } from './entryFacts';
import { EntryGone } from './EntryGone';
import { SavedEntryDoubts } from './SavedEntryDoubts';

export function EntryDetailScreen({ navigation, route }: StackProps<'EntryDetail'>): ReactElement {
  const { colors } = useTheme();
  const entry = useEntry(route.params.entryId);
  const [deletedHere, setDeletedHere] = useState(false);
  if (!entry) return deletedHere ? <Screen>{null}</Screen> : <EntryGone />;

  const askToDelete = async (): Promise<void> => {
    const message = 'It leaves everyone’s calendar, with its checklist and reminders.';
    if (
      !(await askToConfirm({
        title: `Delete “${entry.title}”?`,
        message,
        confirmLabel: 'Delete',
        danger: true,
      }))
    )
      return;
    setDeletedHere(true);
    navigation.goBack();
    await deleteEntry(entry.id);
  };
  const check = (): void => {
    void saveEntry(entry.id, markChecked(entry));
    showToast({ message: 'Marked as checked' });
  };

  return (
    <Screen
      title="Entry"
      leading="back"
      actions={
        <Button
          compact
          variant="plain"
          label="Edit"
          style={styles.edit}
          onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
        />
      }
      footer={
        entry.kind === 'needs_check' && <Button icon="checkmark" label="Mark as checked" onPress={check} />
      }
    >
      <View style={styles.heading}>
        <Badge color={colors.kinds[entry.kind]} label={KIND_LABELS[entry.kind]} />
        <Text selectable role="heading" aria-level={2} variant="title" maxScale={1.6} style={styles.title}>
          {entry.title}
        </Text>
      </View>
      <EntryWhen entry={entry} />
      <SavedEntryDoubts entry={entry} />
      {entry.details !== '' && (
        <Group title="Details">
          <Text selectable style={styles.details}>
            {entry.details}
          </Text>
        </Group>
      )}
      <EntryChecklist entryId={entry.id} />
      <EntryAbout entry={entry} />
      <Group>
        <Row
          icon="trash-outline"
          tone="danger"
          label="Delete entry"
          trailing={null}
          onPress={() => void askToDelete()}
        />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edit: { paddingHorizontal: spacing.sm },
  heading: { alignItems: 'flex-start', gap: spacing.sm },
  title: { maxWidth: '100%' },
  details: { padding: 14 },
});
