export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const GUTTER = SPACING.lg;

export const RADIUS = { tag: 8, input: 14, card: 18, feature: 22, header: 32, pill: 999 } as const;

/** Minimum touch targets in points. They exceed the platforms' 44 because hands may be bandaged. */
export const TARGET_SIZE = { regular: 48, large: 56 } as const;
