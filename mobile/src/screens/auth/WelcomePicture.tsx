import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { radius } from '../../theme';
import { colorsOf } from '../../theme/palettes';

const PAPER = colorsOf('light', 'blue');
const TABLE_ROWS = [46, 34, 52, 28];
const MARKED_ROW = 1;
const BAG = [
  { label: 'Gym shoes', packed: true },
  { label: 'Water bottle', packed: true },
  { label: 'Trip form', packed: false },
];

/** A printed notice, and the checklist that it becomes. */
export function WelcomePicture(): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.paper, styles.notice]}>
        <View style={styles.headline} />
        <View style={[styles.print, { width: 92 }]} />
        <View style={styles.table}>
          {TABLE_ROWS.map((width, row) => (
            <View key={row} style={[styles.tableRow, row === MARKED_ROW && styles.marked]}>
              <View style={[styles.print, { width: 20 }]} />
              <View style={[styles.print, { width }]} />
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.paper, styles.bag]}>
        {BAG.map(({ label, packed }) => (
          <View key={label} style={styles.item}>
            <Icon
              name={packed ? 'checkmark-circle' : 'ellipse-outline'}
              color={packed ? PAPER.success : PAPER.muted}
            />
            <Text variant="label" color={PAPER.text} maxScale={1}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 250, height: 172, alignSelf: 'center' },
  paper: { position: 'absolute', backgroundColor: PAPER.card, boxShadow: '0 6px 20px #00000038' },
  notice: {
    left: 8,
    top: 4,
    width: 124,
    height: 156,
    gap: 8,
    padding: 12,
    borderRadius: 6,
    transform: [{ rotate: '-7deg' }],
  },
  headline: { width: 64, height: 8, marginTop: 4, borderRadius: 4, backgroundColor: PAPER.accent },
  print: { height: 4, borderRadius: 2, backgroundColor: '#B4BAC4' },
  table: { marginTop: 4, borderTopWidth: 1, borderColor: PAPER.border },
  tableRow: {
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: PAPER.border,
  },
  marked: { backgroundColor: '#FFE9A8' },
  bag: {
    right: 0,
    bottom: 4,
    gap: 8,
    padding: 14,
    paddingRight: 18,
    borderRadius: radius.lg,
    transform: [{ rotate: '3deg' }],
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
