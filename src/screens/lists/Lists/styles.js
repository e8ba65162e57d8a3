import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  preview: { flex: 1, flexDirection: 'row', gap: spacing.xs, overflow: 'hidden' },
}));
