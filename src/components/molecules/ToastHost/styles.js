import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The bottom offset clears the tab bar and the tallest footer.
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 136,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.heading,
  },
  message: { flexShrink: 1, marginVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
}));
