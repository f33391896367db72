import { type Entry, isUndated, linesOf } from '@newsletter/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, type IconName, Text } from '../../components';
import { formatDays, formatTime } from '../../lib/format';
import { useItemsOf } from '../../store/records';
import { KIND_LABELS, radius, spacing, useTheme } from '../../theme';
import { Audience } from '../../components/entry';

const ICONS: Record<Entry['kind'], IconName> = {
  announcement: 'megaphone-outline',
  needs_check: 'help-circle-outline',
  user_added: 'create-outline',
};

export const DayEntry = memo(function DayEntry({ entry, today }: { entry: Entry; today: string }) {
  const navigation = useNavigation();
  const color = useTheme().colors.marks[entry.kind];
  const things = linesOf(useItemsOf(entry.id)).map(({ label }) => label);
  const isRange = entry.endDate !== null && entry.endDate !== entry.date;
  return (
    <Card
      flush
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      accessibilityHint={KIND_LABELS[entry.kind]}
      style={styles.card}
    >
      <View style={[styles.edge, { backgroundColor: color }]} />
      <Icon name={ICONS[entry.kind]} color={color} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {entry.title}
        </Text>
        <View style={styles.facts}>
          {isUndated(entry) && <Text variant="label">No date yet</Text>}
          {entry.time && <Text variant="label">{formatTime(entry.time)}</Text>}
          {isRange && <Text variant="secondary">{formatDays(entry, today)}</Text>}
          <Audience entry={entry} variant="secondary" />
          {entry.kind === 'needs_check' && <Badge tone="warning" label={KIND_LABELS.needs_check} />}
        </View>
        {things.length > 0 && (
          <Text variant="secondary" numberOfLines={2}>
            Bring {things.join(', ')}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: 12,
    borderRadius: radius.md,
    marginHorizontal: spacing.md,
    marginBottom: 6,
  },
  edge: { width: 4, alignSelf: 'stretch' },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
});
