import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@newsletter/shared';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Icon, IconDisc, KindMark, Tappable, Text } from '../../components';
import { ItemRow } from '../../components/entry';
import { formatTime } from '../../lib/format';
import type { Bag } from '../../lib/today/dayPlan';
import { KIND_LABELS, spacing, themedStyles, TOUCH, useTheme, wash } from '../../theme';

const DISC = 40;
/** About a screenful. A crowded day's other events are drawn just after the first paint. */
const FIRST_EVENTS = 3;

export function BagCard({ bag: { child, events, packed, total } }: { bag: Bag }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const name = child?.name ?? 'Everyone';
  const color = child?.color ?? colors.accent;
  const isPacked = packed === total;
  const drawn = useDeferredValue(Infinity, FIRST_EVENTS);
  return (
    <Card flush role="group" aria-label={name}>
      <View style={[styles.head, { backgroundColor: wash(color) }]}>
        {child ? <Avatar name={name} color={color} size={DISC} /> : <IconDisc icon="people" size={DISC} />}
        <View style={styles.words}>
          <Text role="heading" aria-level={3} variant="subheading">
            {name}
          </Text>
          <Text variant="label" numberOfLines={1} aria-live="polite">
            {isPacked ? 'All packed' : `${packed} of ${total}`}
          </Text>
        </View>
        <View style={!isPacked && styles.unseen}>
          <Icon name="bag-check" size={26} tone="success" />
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { backgroundColor: color, width: `${(100 * packed) / total}%` }]} />
      </View>
      {events.slice(0, drawn).map(({ entry, items }, at) => (
        <View key={entry.id} style={[styles.event, at > 0 && styles.later]}>
          <EventLink entry={entry} />
          {items.map(({ id }) => (
            <ItemRow key={id} itemId={id} context={`${name}, ${entry.title}`} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const EventLink = memo(function EventLink({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable style={styles.link} onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}>
      <View style={styles.mark}>
        <KindMark kind={entry.kind} />
      </View>
      <Text variant="note" weight="600" tone="muted" maxScale={1.5} style={styles.words}>
        {entry.time ? `${entry.title} · ${formatTime(entry.time)}` : entry.title}
        {entry.kind === 'needs_check' && (
          <Text
            variant="note"
            weight="600"
            tone="warning"
            maxScale={1.5}
          >{` · ${KIND_LABELS.needs_check}`}</Text>
        )}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  words: { flex: 1 },
  unseen: { opacity: 0 },
  track: { height: 3, backgroundColor: colors.border },
  bar: { height: 3 },
  event: { paddingBottom: spacing.xs },
  later: { borderTopWidth: 1, borderTopColor: colors.border },
  link: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  mark: { width: 28, alignItems: 'center' },
}));
