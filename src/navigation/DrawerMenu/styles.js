import { createStyles } from '../../theme';

export const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  menu: { flex: 1 },
  content: { gap: spacing.xs },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.lg,
  },
  texts: { flex: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
}));
