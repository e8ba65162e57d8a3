import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, fontSizes }) => ({
  display: { fontSize: fontSizes.display, fontWeight: '700', color: colors.heading },
  headline: { fontSize: fontSizes.xxl, fontWeight: '700', color: colors.heading },
  title: { fontSize: fontSizes.xl, fontWeight: '700', color: colors.heading },
  subtitle: { fontSize: fontSizes.lg, fontWeight: '700', color: colors.heading },
  strong: { fontSize: fontSizes.md, fontWeight: '500', color: colors.heading },
  body: { fontSize: fontSizes.md, lineHeight: 21, color: colors.onSurface },
  label: { fontSize: fontSizes.sm, fontWeight: '500', color: colors.heading },
  caption: { fontSize: fontSizes.sm, color: colors.onSurfaceVariant },
  small: { fontSize: fontSizes.xs, fontWeight: '500', color: colors.onSurfaceVariant },
  overline: {
    fontSize: fontSizes.xs,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.onSurfaceVariant,
  },
  centered: { textAlign: 'center' },
}));
