import type { EntryKind, Preferences } from '@newsletter/shared';

export type ThemeName = Preferences['theme'];
type AccentName = Preferences['accent'];

/** Every colour but a surface or a fill reads as text on the page, a card, a raised part and its own wash. */
export interface Colors {
  page: string;
  card: string;
  raised: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  danger: string;
  success: string;
  warning: string;
  accentFill: string;
  dangerFill: string;
  /** Text and icons on either fill. */
  onFill: string;
  scrim: string;
  kinds: Record<EntryKind, string>;
  /** The kinds as dots and edges, which can be more vivid than text may be. */
  marks: Record<EntryKind, string>;
}

type Hues = Record<AccentName | 'red' | 'green' | 'orange', string>;

const BRIGHT: Hues = {
  blue: '#5FA8F7',
  teal: '#3CC5B4',
  purple: '#B79CF5',
  pink: '#F784B0',
  yellow: '#F5CB4F',
  red: '#FF7F7A',
  green: '#5FC264',
  orange: '#FFA726',
};

const DEEP: Hues = {
  blue: '#175BAD',
  teal: '#00665C',
  purple: '#6438B8',
  pink: '#AD1457',
  yellow: '#755600',
  red: '#B01E1E',
  green: '#1F6824',
  orange: '#A84700',
};

const STRONG: Hues = {
  blue: '#1D6FD0',
  teal: '#007D70',
  purple: '#7A52D1',
  pink: '#CB2168',
  yellow: BRIGHT.yellow,
  red: '#CC2F2F',
  green: '#2B9440',
  orange: '#DB6A00',
};

const CHALK: Hues = {
  blue: '#A5D3FF',
  teal: '#8FE8DA',
  purple: '#DCC9FF',
  pink: '#FFC2DA',
  yellow: '#F8E58C',
  red: '#FFC0B8',
  green: '#A8E89C',
  orange: '#FFC47D',
};

interface Ground extends Pick<Colors, 'page' | 'card' | 'raised' | 'border' | 'text' | 'muted' | 'onFill'> {
  inks: Hues;
  fills: Hues;
}

const GROUNDS: Record<ThemeName, Ground> = {
  dark: {
    page: '#121212',
    card: '#1E1E1E',
    raised: '#2A2A2C',
    border: '#333336',
    text: '#ECEDEE',
    muted: '#A3A9AE',
    onFill: '#FFFFFF',
    inks: BRIGHT,
    fills: STRONG,
  },
  light: {
    page: '#F3F4F7',
    card: '#FFFFFF',
    raised: '#E9EBF0',
    border: '#D9DCE3',
    text: '#16181C',
    muted: '#555C66',
    onFill: '#FFFFFF',
    inks: DEEP,
    fills: STRONG,
  },
  'chalkboard-green': {
    page: '#1B382D',
    card: '#224336',
    raised: '#2B5041',
    border: '#456B5A',
    text: '#F6F3E7',
    muted: '#C2D4C8',
    onFill: '#142A21',
    inks: CHALK,
    fills: CHALK,
  },
  'chalkboard-black': {
    page: '#1E2224',
    card: '#272C2F',
    raised: '#333A3D',
    border: '#4B5458',
    text: '#F6F3E7',
    muted: '#BCC3C2',
    onFill: '#181B1D',
    inks: CHALK,
    fills: CHALK,
  },
};

const kindsIn = ({ blue, orange, green }: Hues): Colors['kinds'] => ({
  announcement: blue,
  needs_check: orange,
  user_added: green,
});

export function colorsOf(theme: ThemeName, accent: AccentName): Colors {
  const { inks, fills, ...surfaces } = GROUNDS[theme];
  return {
    ...surfaces,
    accent: inks[accent],
    danger: inks.red,
    success: inks.green,
    warning: inks.orange,
    accentFill: fills[accent],
    dangerFill: fills.red,
    // A yellow dark enough for white text is no longer yellow, so its fills take dark text.
    ...(fills[accent] === BRIGHT.yellow && { onFill: GROUNDS.light.text, dangerFill: BRIGHT.red }),
    scrim: '#00000099',
    kinds: kindsIn(inks),
    marks: kindsIn(inks === DEEP ? STRONG : inks),
  };
}

/** Sign-in fills the screen with the accent; a chalkboard stays as it is. */
export function signInColorsOf(theme: ThemeName, accent: AccentName): Colors {
  const colors = colorsOf(theme, accent);
  if (GROUNDS[theme].inks === CHALK) return colors;
  const page = DEEP[accent];
  return {
    ...colors,
    page,
    card: '#0000002E',
    raised: page,
    border: '#FFFFFF66',
    text: '#FFFFFF',
    muted: '#E4E9F0',
    accent: '#FFFFFF',
    danger: '#FFF0C2',
    accentFill: '#FFFFFF',
    onFill: page,
  };
}

const BRIGHT_TWINS = new Map(Object.entries(DEEP).map(([hue, deep]) => [deep, BRIGHT[hue as keyof Hues]]));

/** A faint tint of a #RRGGBB colour, to lay behind text of that colour. A deep hue's own tint would be muddy. */
export function wash(color: string): string {
  const twin = BRIGHT_TWINS.get(color);
  return twin ? `${twin}2E` : `${color}21`;
}

/** For a tick or a large initial on any colour, such as a child's: white where that reaches 4:1, else black. */
export const inkOn = (color: string): string => (luminance(color) > 0.21 ? '#000000' : '#FFFFFF');

/** WCAG's relative luminance. */
export function luminance(color: string): number {
  const channel = (at: number): number => {
    const share = parseInt(color.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}
