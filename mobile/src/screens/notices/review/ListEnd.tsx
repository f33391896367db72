import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { countOf } from '../../../lib/format';
import type { Review } from '../../../lib/notices/review/confirmation';
import { withRestored } from '../../../lib/notices/review/draft';
import { spacing } from '../../../theme';
import { changeDraft } from './reviewActions';

interface ListEndProps {
  review: Review;
  /** The notice gave no entries, so adding one is the main thing to do. */
  isOnlyWay: boolean;
  onAdd: () => void;
}

export function ListEnd({
  review: { notice, proposals, draft },
  isOnlyWay,
  onAdd,
}: ListEndProps): ReactElement {
  const removed = [...proposals, ...draft.added].filter(({ id }) => draft.removedIds.includes(id));
  return (
    <View style={styles.end}>
      <Button
        icon="add"
        label={isOnlyWay ? 'Add entries manually' : 'Add an entry'}
        variant={isOnlyWay ? 'filled' : 'tinted'}
        onPress={onAdd}
      />
      {removed.length > 0 && (
        <Button
          compact
          variant="plain"
          label={`Bring back ${countOf(removed.length, 'removed entry', 'removed entries')}`}
          onPress={() => changeDraft(notice.id, (held) => withRestored(held, held.removedIds))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ end: { gap: spacing.xs, marginTop: spacing.md } });
