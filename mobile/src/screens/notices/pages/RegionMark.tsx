import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Box } from '../../../lib/notices/strip';

/** The same in every theme, as it lies on paper. */
const HIGHLIGHTER = '#F5A300';

/** A highlighter's stroke over part of a page. */
export function RegionMark({ box, weight = 1.5 }: { box: Box; weight?: number }): ReactElement {
  const bleed = 2 * weight;
  const { left, top, width, height } = box;
  const around = {
    left: left - bleed,
    top: top - bleed,
    width: width + 2 * bleed,
    height: height + 2 * bleed,
  };
  return <View testID="region-mark" style={[styles.mark, around, { borderWidth: weight }]} />;
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    borderRadius: 4,
    borderColor: HIGHLIGHTER,
    backgroundColor: `${HIGHLIGHTER}1F`,
  },
});
