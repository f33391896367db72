import type { Notice, PageProblem, Reading } from '@newsletter/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, EmptyState, Group, Row, Sheet, Text } from '../../../components';
import { ChildChips } from '../../../components/entry';
import { wantsRetake } from '../../../lib/notices/readings';
import { type ReviewDraft, withAudience } from '../../../lib/notices/review/draft';
import { useChildren } from '../../../store/records';
import { spacing } from '../../../theme';
import { changeDraft } from './reviewActions';
import { TitleField } from './TitleField';
import { useRetake } from './useRetake';

const PROBLEMS: Record<PageProblem, { title: string; message: string }> = {
  blurred: { title: 'is blurred', message: 'Dates on it may be missing or misread.' },
  'no-text': { title: 'has no text', message: 'Nothing could be read from it.' },
  'not-english': {
    title: 'is not in English',
    message: 'Only English can be read, so compare the entries with the page.',
  },
  'colour-coded': {
    title: 'marks its days in colour',
    message: 'Colours and shading cannot be read, so add those days yourself.',
  },
};

interface ReviewHeaderProps {
  notice: Notice;
  reading?: Reading;
  draft: ReviewDraft;
  isEmpty: boolean;
}

export function ReviewHeader({ notice, reading, draft, isEmpty }: ReviewHeaderProps): ReactElement {
  const children = useChildren();
  const [asking, setAsking] = useState(false);
  const { retake, busy } = useRetake(notice);
  const chosen = children.filter(({ id }) => draft.audience?.includes(id)).map(({ name }) => name);
  const asItStands = notice.confirmedAt ? 'As each entry says' : 'As the notice says';
  const setAudience = (childIds: string[]): void =>
    changeDraft(notice.id, (held) => withAudience(held, childIds.length > 0 ? childIds : null));

  return (
    <View style={styles.header}>
      <TitleField
        value={draft.title ?? notice.title}
        onChange={(title) =>
          changeDraft(notice.id, (held) => ({ ...held, title: title === notice.title ? null : title }))
        }
      />
      {children.length > 0 && !isEmpty && (
        <Group>
          <Row
            icon="people-outline"
            label="This whole notice is for…"
            value={chosen.join(', ') || undefined}
            onPress={() => setAsking(true)}
          />
        </Group>
      )}
      {reading?.pages.map(({ problem }, at) => {
        if (!problem) return null;
        const action = { label: busy ? 'Fetching the pages…' : 'Retake', onPress: () => retake(at + 1) };
        return (
          <Banner
            key={at}
            tone="warning"
            title={`Page ${at + 1} ${PROBLEMS[problem].title}`}
            message={PROBLEMS[problem].message}
            action={wantsRetake(problem) ? action : undefined}
          />
        );
      })}
      {isEmpty && (
        <EmptyState
          icon="calendar-outline"
          title={notice.confirmedAt ? 'No entries of its own' : 'No dates found'}
          message={
            notice.confirmedAt
              ? 'Whatever this notice held was already on the calendar, or has been removed.'
              : 'Nothing in this notice looks like an event or a deadline. You can add entries yourself.'
          }
        />
      )}
      <Sheet title="This whole notice is for…" visible={asking} onClose={() => setAsking(false)}>
        <Text variant="note" tone="muted">
          Every entry goes to the children you choose, whatever ages the notice names.
        </Text>
        <ChildChips value={draft.audience ?? []} onChange={setAudience} />
        <Button label="Done" onPress={() => setAsking(false)} />
        {draft.audience && <Button label={asItStands} variant="plain" onPress={() => setAudience([])} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
