import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  hint: { maxWidth: 290 },
  action: { minWidth: 180, marginTop: spacing.xs, paddingHorizontal: spacing.xl },
}));
