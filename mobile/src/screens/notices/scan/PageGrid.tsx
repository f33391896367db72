import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { movePage } from '../../../lib/notices/scan/pages';
import type { Scan } from '../../../lib/notices/scan/scans';
import { COLUMN_WIDTH, spacing, TOUCH } from '../../../theme';
import { useGestures } from '../useGestures';
import { COLUMNS, GAP, type GridProps, type Grips } from './grid';
import { PageTile } from './PageTile';

const NO_GRIPS: Grips = { handle: (part) => part, surface: (part) => part };

function StillGrid({ ids, tile, renderTile }: GridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {ids.map((id) => (
        <View key={id} style={tile}>
          {renderTile(id, NO_GRIPS)}
        </View>
      ))}
    </View>
  );
}

export function PageGrid({ scan }: { scan: Scan }): ReactElement {
  const Grid = useGestures()?.DraggableGrid ?? StillGrid;
  const space = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * spacing.md;
  const width = Math.floor((space - GAP * (COLUMNS - 1)) / COLUMNS);
  const ids = useMemo(() => scan.pages.map(({ id }) => id), [scan.pages]);
  return (
    <Grid
      ids={ids}
      tile={{ width, height: Math.round(width * 1.15) + TOUCH }}
      renderTile={(id, grips) => <PageTile scan={scan} at={ids.indexOf(id)} grips={grips} />}
      onMove={(id, to) => void movePage(scan.id, id, to)}
    />
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
