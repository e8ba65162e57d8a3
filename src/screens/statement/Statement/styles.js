import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  monthHeading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  figures: { alignItems: 'flex-end', gap: spacing.xs },
}));
