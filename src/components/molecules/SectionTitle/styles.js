import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
