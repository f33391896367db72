export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** Space to leave at the end of a list that a floating button covers. */
export const FAB_CLEARANCE = 96;
/** On a tablet or a wide browser window the app is a centred column this wide. */
export const COLUMN_WIDTH = 560;
