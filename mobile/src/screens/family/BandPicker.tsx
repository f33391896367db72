import { type Band, bandLabel, BANDS } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group, IconDisc, SelectRow, Text } from '../../components';
import { themedStyles, wash } from '../../theme';

interface BandPickerProps {
  computed: Band;
  corrected: Band | null;
  onChange: (band: Band | null) => void;
}

/** Shows the band before it is saved, because notices are matched by it and schools count grades differently. */
export function BandPicker({ computed, corrected, onChange }: BandPickerProps): ReactElement {
  const styles = useStyles();
  const options = [
    { value: null, label: 'By birth date', detail: bandLabel(computed) },
    ...BANDS.map((band) => ({ value: band, label: bandLabel(band) })),
  ];
  const differs = corrected !== null && corrected !== computed;
  return (
    <Group>
      <View role="status" aria-label="Age band" style={styles.band}>
        <IconDisc icon="school" />
        <View style={styles.words}>
          <Text variant="title">{bandLabel(corrected ?? computed)}</Text>
          <Text variant="secondary">
            {differs
              ? `Corrected: the birth date alone gives ${bandLabel(computed)}.`
              : 'Notices are matched by this. Correct it if the school says otherwise.'}
          </Text>
        </View>
      </View>
      <SelectRow label="Age band" value={corrected} options={options} onChange={onChange} />
    </Group>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    backgroundColor: wash(colors.accent),
  },
  words: { flex: 1, gap: 2 },
}));
