import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** Long enough for a card that has just opened or closed to be measured. */
const SETTLE_MS = 60;

interface RowScroller<Row> {
  scrollTo: (key: string) => void;
  listProps: Pick<FlatListProps<Row>, 'onScrollToIndexFailed'> & { ref: RefObject<FlatList<Row> | null> };
}

/** Brings a row into view, even one that is still to be added to the list, or too far off to have been drawn. */
export function useScrollToRow<Row extends { key: string }>(rows: readonly Row[]): RowScroller<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const [wanted, scrollTo] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);
  const missed = useRef(false);
  const index = rows.findIndex(({ key }) => key === wanted);

  useEffect(() => {
    if (index < 0) return;
    const timer = setTimeout(() => {
      missed.current = false;
      ref.current?.scrollToIndex({ index, viewOffset: 48, animated: false });
      if (missed.current) setAttempt(attempt + 1);
      else scrollTo(null);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [index, attempt]);

  const onScrollToIndexFailed: FlatListProps<Row>['onScrollToIndexFailed'] = ({ averageItemLength }) => {
    missed.current = true;
    ref.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
  };
  return { scrollTo, listProps: { ref, onScrollToIndexFailed } };
}
