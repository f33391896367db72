import { dayOf, type Item } from '@newsletter/shared';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { formatClock, formatDay } from '../../lib/format';
import { tickItem, useItem, useRecords } from '../../store/records';
import { useSession } from '../../store/session';
import { inkOn, spacing, themedStyles, useTextScale, useTheme } from '../../theme';
import { MAX_TEXT_SCALE } from '../../theme/typography';
import { Icon } from '../Icon';
import { spaceKeyProps } from '../spaceKey';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface ItemRowProps {
  itemId: string;
  /** A second line, such as whose it is. */
  note?: string;
  /** Read out after the label, where the screen shows it only as a heading. */
  context?: string;
}

const BOX = 28;
const LINE = 22;
const TICKER_WIDTH = 72;
/** Above this text size, who ticked an item goes beneath its label. */
const ROOMY_TEXT_SCALE = 1.25;

const besideFirstLine = (scale: number): ViewStyle => ({
  alignSelf: 'flex-start',
  marginTop: (LINE * Math.min(scale, MAX_TEXT_SCALE) - BOX) / 2,
});

/** The library always listens for a long press, which would swallow a slow tap. */
const PressOnly = (props: TappableProps): ReactElement => <Tappable {...props} onLongPress={undefined} />;

function useTicker(item: Item | undefined): { who: string; when: string } | null {
  const isMe = useSession(({ user }) => user?.id === item?.checkedBy);
  const name = useRecords(
    (view) => view.family?.members.find(({ id }) => id === item?.checkedBy)?.displayName,
  );
  if (!item?.checkedAt) return null;
  const day = dayOf(new Date(item.checkedAt));
  const when = day === dayOf(new Date()) ? formatClock(item.checkedAt) : formatDay(day, 'dayMonth');
  return { who: isMe ? 'You' : (name ?? 'Former member'), when };
}

/** One thing to bring. The whole row ticks, and is the same size ticked or not, so that nothing moves. */
export const ItemRow = memo(function ItemRow({ itemId, note, context }: ItemRowProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useTextScale();
  const item = useItem(itemId);
  const ticker = useTicker(item);
  if (!item) return null;

  const toggle = (): void => {
    void tickItem(item.id, !item.checked);
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  };
  const spoken = [item.label, note, context, ticker && `ticked by ${ticker.who}, ${ticker.when}`];
  const isStacked = scale > ROOMY_TEXT_SCALE;
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-checked={item.checked}
      aria-label={spoken.filter(Boolean).join(', ')}
      useBuiltInState={false}
      isChecked={item.checked}
      onPress={toggle}
      {...spaceKeyProps(toggle)}
      TouchableComponent={PressOnly}
      style={styles.row}
      size={BOX}
      iconStyle={[item.checked ? styles.ticked : styles.unticked, isStacked && besideFirstLine(scale)]}
      innerIconStyle={styles.noRing}
      iconComponent={item.checked ? <Icon name="checkmark" size={20} color={inkOn(colors.success)} /> : <></>}
      textComponent={
        <>
          <View style={styles.words}>
            <Text tone={item.checked ? 'muted' : 'text'} weight="500" style={item.checked && styles.struck}>
              {item.label}
            </Text>
            {note && <Text variant="secondary">{note}</Text>}
            {isStacked && (
              <Text variant="secondary" numberOfLines={1} maxScale={1.5}>
                {ticker ? `${ticker.who} · ${ticker.when}` : '\u00A0'}
              </Text>
            )}
          </View>
          {!isStacked && (
            <View style={{ width: TICKER_WIDTH * scale }}>
              <Text variant="small" tone="muted" numberOfLines={1} style={styles.ticker}>
                {ticker?.who ?? '\u00A0'}
              </Text>
              <Text variant="small" tone="muted" weight="400" numberOfLines={1} style={styles.ticker}>
                {ticker?.when ?? '\u00A0'}
              </Text>
            </View>
          )}
        </>
      }
    />
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: 52, gap: 12, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  ticked: { backgroundColor: colors.success },
  unticked: { backgroundColor: 'transparent', borderWidth: 2, borderColor: colors.muted },
  noRing: { borderWidth: 0 },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  ticker: { textAlign: 'right' },
}));
