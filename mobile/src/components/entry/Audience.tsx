import { type EntryFields, isUnmatched } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChildren } from '../../store/records';
import type { TextVariant } from '../../theme';
import { Dot } from '../marks';
import { Text } from '../Text';

/** Whom an entry is for, as siblings for a wrapping row. */
export function Audience({ entry, variant }: { entry: EntryFields; variant: TextVariant }): ReactElement {
  const children = useChildren().filter(({ id }) => entry.childIds.includes(id));
  if (children.length === 0)
    return <Text variant={variant}>{isUnmatched(entry) ? 'None of your children' : 'Everyone'}</Text>;
  return (
    <>
      {children.map(({ id, name, color }) => (
        <View key={id} style={styles.child}>
          <Dot color={color} size={8} />
          <Text variant={variant} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  child: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
