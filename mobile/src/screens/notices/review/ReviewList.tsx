import type { GradeDoubt, Notice, Reading, UnusedLine } from '@newsletter/shared';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, FormScrollView, showToast, Text } from '../../../components';
import { entryFormErrors } from '../../../lib/calendar/entryForm';
import { isBlank, withGradeAnswer, withoutAdded } from '../../../lib/notices/review/draft';
import { isEqual } from '../../../lib/isEqual';
import { type Places, placesOf, type ReviewRow, rowsOf } from '../../../lib/notices/review/rows';
import { answerGradeQuestion } from '../../../store/records';
import { COLUMN_WIDTH, spacing } from '../../../theme';
import { confirmReview } from './confirmReview';
import { type CardActions, EntryCard } from './EntryCard';
import { GroupHeading, ListHeading } from './GroupHeading';
import { ListEnd } from './ListEnd';
import { NoticeScreen } from './NoticeScreen';
import { addEntry, changeDraft } from './reviewActions';
import { ReviewHeader } from './ReviewHeader';
import { summaryOf } from './summary';
import { UnusedLineCard } from './UnusedLineCard';
import { useReview } from './useReview';
import { useScrollToRow } from './useScrollToRow';

const renderScroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <FormScrollView {...props} />
);

export function ReviewList({ notice, reading }: { notice: Notice; reading?: Reading }): ReactElement {
  const review = useReview(notice, reading);
  const { outcomes } = review;
  const cards = useMemo(() => outcomes.map(({ card }) => card), [outcomes]);
  const isEmpty = review.proposals.length + cards.length === 0;
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * spacing.md;

  const [openIds, setOpenIds] = useState(() => cards.filter(isBlank).map(({ id }) => id));
  const [showUnmatched, setShowUnmatched] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const [placed, setPlaced] = useState<Places>({});
  const places = useMemo(() => placesOf(outcomes, placed, openIds), [outcomes, placed, openIds]);
  if (!isEqual(places, placed)) setPlaced(places);
  const rows = useMemo(
    () => rowsOf(outcomes, places, reading?.unusedLines ?? [], showUnmatched),
    [outcomes, places, reading, showUnmatched],
  );
  const { scrollTo, listProps } = useScrollToRow(rows);

  const latestCards = useRef(cards);
  useEffect(() => void (latestCards.current = cards), [cards]);
  const actions = useMemo<CardActions>(
    () => ({
      open: (id) => setOpenIds((ids) => [...ids, id]),
      close(card) {
        setOpenIds((ids) => ids.filter((id) => id !== card.id));
        if (isBlank(card)) changeDraft(notice.id, (draft) => withoutAdded(draft, card.id));
        else scrollTo(card.id);
      },
      answerGrade(question: GradeDoubt, yes: boolean) {
        changeDraft(notice.id, (draft) => withGradeAnswer(draft, latestCards.current, question, yes));
        void answerGradeQuestion(question, yes, notice.scannedOn);
      },
    }),
    [notice.id, notice.scannedOn, scrollTo],
  );
  const reveal = (id: string): void => {
    actions.open(id);
    scrollTo(id);
  };
  const add = (line?: UnusedLine): void => reveal(addEntry(notice, line));

  const confirm = (): void => {
    for (const { card, saves } of outcomes) {
      if (isBlank(card) || (saves.length === 0 && !card.touched)) continue;
      const [problem] = Object.values(entryFormErrors(card.value));
      if (!problem) continue;
      if (places[card.id] === 'unmatched') setShowUnmatched(true);
      reveal(card.id);
      return showToast({ message: `One entry is not complete. ${problem}` });
    }
    setConfirming(true);
    void confirmReview(review).finally(() => setConfirming(false));
  };

  const renderRow = ({ item: row }: { item: ReviewRow }): ReactElement => {
    switch (row.type) {
      case 'card': {
        const { card } = row.outcome;
        const page = reading?.pages[(card.value.source?.page ?? 0) - 1];
        const shared = { noticeId: notice.id, page, width, actions };
        return <EntryCard {...shared} outcome={row.outcome} isOpen={openIds.includes(card.id)} />;
      }
      case 'heading':
        return (
          <GroupHeading
            notice={notice}
            group={row.group}
            outcomes={row.outcomes}
            unfolded={showUnmatched}
            onFold={setShowUnmatched}
          />
        );
      case 'add':
        return <ListEnd review={review} isOnlyWay={isEmpty && !notice.confirmedAt} onAdd={() => add()} />;
      case 'unused-heading':
        return (
          <ListHeading
            title="Lines not used"
            hint="These look dated, but gave no entry. Add any that matter."
          />
        );
      case 'unused':
        return (
          <UnusedLineCard
            noticeId={notice.id}
            line={row.line}
            page={reading?.pages[row.line.source.page - 1]}
            width={width}
            onAdd={() => add(row.line)}
          />
        );
    }
  };

  const footer = (
    <>
      <Text variant="secondary" center maxScale={1.3}>
        {summaryOf(review, Boolean(notice.confirmedAt))}
      </Text>
      <Button label="Confirm" icon="checkmark" busy={confirming} onPress={confirm} />
    </>
  );
  return (
    <NoticeScreen noticeId={notice.id} scroll={false} footer={footer}>
      <FlatList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          <ReviewHeader notice={notice} reading={reading} draft={review.draft} isEmpty={isEmpty} />
        }
        renderScrollComponent={renderScroller}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={6}
        windowSize={9}
        contentContainerStyle={styles.list}
      />
    </NoticeScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
});
