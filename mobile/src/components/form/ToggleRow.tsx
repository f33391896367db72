import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the knob is only a picture of its state. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, height: 28, padding: 3, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.onFill },
}));
