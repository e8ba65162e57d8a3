import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, fontWeight: '700' },
  body: { gap: spacing.md, padding: spacing.lg },
}));
