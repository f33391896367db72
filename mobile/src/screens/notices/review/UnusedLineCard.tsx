import type { PageSummary, UnusedLine } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '../../../components';
import { spacing } from '../../../theme';
import { CARD_PADDING } from './EntryCard';
import { SourceStrip } from './SourceStrip';

interface UnusedLineCardProps {
  noticeId: string;
  line: UnusedLine;
  page?: PageSummary;
  width: number;
  onAdd: () => void;
}

export function UnusedLineCard({ noticeId, line, page, width, onAdd }: UnusedLineCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="note" numberOfLines={4} style={styles.words}>
          {line.text}
        </Text>
        <Button compact variant="tinted" label="Add" aria-label={`Add “${line.text}”`} onPress={onAdd} />
      </View>
      {page && (
        <SourceStrip
          noticeId={noticeId}
          source={line.source}
          page={page}
          width={width - 2 * CARD_PADDING - 2}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.sm, padding: CARD_PADDING },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
