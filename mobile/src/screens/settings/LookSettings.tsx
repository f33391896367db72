import { ACCENTS, ENTRY_KINDS, FONTS, THEMES } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group, Icon, KindMark, Row, Swatches, Tappable, Text } from '../../components';
import { setPreferences, usePreferences } from '../../store/preferences';
import { radius, spacing, themedStyles } from '../../theme';
import { colorsOf, type ThemeName } from '../../theme/palettes';
import { Themed } from '../../theme/Themed';
import type { FontName } from '../../theme/typography';

const THEME_LABELS: Record<ThemeName, string> = {
  dark: 'Dark',
  light: 'Light',
  'chalkboard-green': 'Chalkboard green',
  'chalkboard-black': 'Chalkboard black',
};
const FONT_LABELS: Record<FontName, string> = {
  system: 'System',
  'handwriting-a': 'Handwriting A',
  'handwriting-b': 'Handwriting B',
};

/** Each theme and font is shown in itself. */
export function LookSettings(): ReactElement {
  const styles = useStyles();
  const { theme, accent, font } = usePreferences();
  const accents = ACCENTS.map((value) => ({
    value,
    label: value.replace(/./, (first) => first.toUpperCase()),
    color: colorsOf(theme, value).accentFill,
  }));
  return (
    <>
      <Group title="Theme">
        <View role="radiogroup" aria-label="Theme" style={styles.tiles}>
          {THEMES.map((name) => (
            <Themed key={name} theme={name} accent={accent} font={font}>
              <ThemeTile name={name} chosen={name === theme} />
            </Themed>
          ))}
        </View>
        <Swatches
          label="Accent colour"
          value={accent}
          options={accents}
          onChange={(accent) => void setPreferences({ accent })}
        />
      </Group>
      <View role="radiogroup" aria-label="Font">
        <Group title="Font">
          {FONTS.map((name) => (
            <Themed key={name} theme={theme} accent={accent} font={name}>
              <Row
                role="radio"
                aria-checked={name === font}
                label={FONT_LABELS[name]}
                trailing={name === font && <Icon name="checkmark" tone="accent" />}
                onPress={() => void setPreferences({ font: name })}
              />
            </Themed>
          ))}
        </Group>
      </View>
    </>
  );
}

function ThemeTile({ name, chosen }: { name: ThemeName; chosen: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={THEME_LABELS[name]}
      aria-checked={chosen}
      onPress={() => void setPreferences({ theme: name })}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <View style={styles.sample}>
        {ENTRY_KINDS.map((kind) => (
          <KindMark key={kind} kind={kind} size={9} />
        ))}
        <View style={styles.tick}>{chosen && <Icon name="checkmark-circle" tone="accent" />}</View>
      </View>
      <Text variant="label" maxScale={1.6}>
        {THEME_LABELS[name]}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: 12 },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.accent },
  sample: { height: 20, flexDirection: 'row', alignItems: 'center', gap: 6 },
  tick: { marginLeft: 'auto' },
}));
