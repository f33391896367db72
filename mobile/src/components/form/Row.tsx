import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';
import { Text, type Tone } from '../Text';
import { ROW_HEIGHT, ROW_PADDING } from './Group';

export interface RowProps extends Pick<
  TappableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  label: string;
  /** A badge that follows the label. */
  tag?: ReactNode;
  /** A second, quieter line. */
  detail?: string;
  /** At the right, or beneath the label when large text leaves no room. */
  value?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this says otherwise. */
  trailing?: ReactNode;
  tone?: Tone;
}

export function Row({
  label,
  tag,
  detail,
  value,
  icon,
  leading,
  trailing,
  tone,
  ...press
}: RowProps): ReactElement {
  // A control brings its own height; words need padding, and close up when they wrap.
  const hasControl = isValidElement(value);
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : leading}
      <View style={[styles.middle, !hasControl && styles.padded]}>
        <View style={[styles.words, hasControl && styles.padded, value === undefined && styles.alone]}>
          <View style={styles.labelLine}>
            <Text tone={tone} style={styles.label}>
              {label}
            </Text>
            {tag}
          </View>
          {detail && <Text variant="secondary">{detail}</Text>}
        </View>
        {typeof value === 'string' ? (
          <Text tone="muted" style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing === undefined ? press.onPress && <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  return press.onPress ? (
    <Tappable style={styles.row} {...press}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: ROW_PADDING,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  words: { maxWidth: '100%', gap: 2 },
  padded: { paddingVertical: 10 },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { maxWidth: '100%' },
  alone: { flex: 1 },
  value: { maxWidth: '100%' },
});
