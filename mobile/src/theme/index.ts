export { type Theme, themedStyles, useTheme } from './context';
export { KIND_LABELS } from './kinds';
export { COLUMN_WIDTH, FAB_CLEARANCE, radius, spacing, TOUCH } from './metrics';
export { inkOn, wash } from './palettes';
export { useTextScale } from './textScale';
export type { TextVariant } from './typography';
