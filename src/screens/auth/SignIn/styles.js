import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, fontSizes, radii, sizes, spacing }) => ({
  screen: { backgroundColor: colors.surface },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    paddingBottom: spacing.xl,
  },
  circle: {
    position: 'absolute',
    width: 240,
    height: 240,
    borderRadius: radii.pill,
    backgroundColor: colors.brandOverlay,
  },
  topCircle: { top: -80, right: -90 },
  bottomCircle: { bottom: -140, left: -130 },
  sheet: {
    alignItems: 'center',
    marginTop: -spacing.xl,
    borderRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  form: { width: '100%', maxWidth: sizes.maxContentWidth, gap: spacing.lg, padding: spacing.xl },
  codeInput: { fontSize: fontSizes.xxl, fontWeight: '700', letterSpacing: 4, textAlign: 'center' },
}));
