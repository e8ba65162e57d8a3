import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  column: { alignSelf: 'stretch', gap: spacing.sm },
  cell: { flex: 1 },
}));
