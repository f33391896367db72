import type { Notice } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Icon, Row, Text, type Tone } from '../../../components';
import { countOf } from '../../../lib/format';
import type { Group, Outcome } from '../../../lib/notices/review/outcomes';
import { spacing } from '../../../theme';
import { removeCards } from './reviewActions';

export function ListHeading({
  title,
  hint,
  tone,
}: {
  title: string;
  hint?: string;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="caption" tone={tone}>
        {title}
      </Text>
      {hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

interface GroupHeadingProps {
  notice: Notice;
  group: Group;
  outcomes: readonly Outcome[];
  unfolded: boolean;
  onFold: (unfolded: boolean) => void;
}

export function GroupHeading({ notice, group, outcomes, unfolded, onFold }: GroupHeadingProps): ReactElement {
  const cards = outcomes.map(({ card }) => card);
  switch (group) {
    case 'check': {
      const left = cards.filter(({ value }) => value.kind === 'needs_check').length;
      return left > 0 ? (
        <ListHeading title={`To check · ${left}`} tone="warning" />
      ) : (
        <ListHeading title="All checked" tone="success" />
      );
    }
    case 'changes':
      return <ListHeading title={`Changes to your calendar · ${cards.length}`} tone="accent" />;
    case 'ready':
      return (
        <ListHeading title={`${notice.confirmedAt ? 'On the calendar' : 'Ready to add'} · ${cards.length}`} />
      );
    case 'known':
      return <ListHeading title={`Nothing new · ${cards.length}`} />;
    case 'added':
      return <ListHeading title="Added by you" />;
    case 'unmatched':
      return (
        <Card flush style={styles.fold}>
          <Row
            icon="people-outline"
            label={`${countOf(cards.length, 'entry', 'entries')} for other ages`}
            detail="None of your children matches. Kept in orange, without reminders."
            trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} />}
            aria-expanded={unfolded}
            onPress={() => onFold(!unfolded)}
          />
          <Divider />
          <Button
            compact
            danger
            variant="plain"
            label="Remove all"
            onPress={() => removeCards(notice.id, cards)}
          />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: spacing.md, marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
  fold: { marginTop: spacing.md, marginBottom: spacing.sm },
});
