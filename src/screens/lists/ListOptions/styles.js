import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
