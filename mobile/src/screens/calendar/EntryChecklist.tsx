import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot, Group, Text } from '../../components';
import { ItemRow } from '../../components/entry';
import { useChildren, useItemsOf } from '../../store/records';
import { spacing } from '../../theme';

/** An entry's things to bring, one bag for each child. */
export function EntryChecklist({ entryId }: { entryId: string }): ReactElement | null {
  const items = useItemsOf(entryId);
  const children = useChildren();
  if (items.length === 0) return null;
  const bags = [...children, null]
    .map((child) => ({ child, items: items.filter(({ childId }) => childId === (child?.id ?? null)) }))
    .filter((bag) => bag.items.length > 0);
  const packed = items.filter(({ checked }) => checked).length;
  return (
    <Group title={`Things to bring · ${packed} of ${items.length}`}>
      {bags.map(({ child, items }) => (
        <View key={child?.id ?? 'everyone'}>
          {bags.length > 1 && (
            <View style={styles.owner}>
              {child && <Dot color={child.color} />}
              <Text variant="label">{child?.name ?? 'Everyone'}</Text>
            </View>
          )}
          {items.map(({ id }) => (
            <ItemRow key={id} itemId={id} context={child?.name} />
          ))}
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  owner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
  },
});
