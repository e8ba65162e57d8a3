import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  emptyHeader: { flexGrow: 1 },
  ticketSummary: { flexDirection: 'row', gap: spacing.sm },
  ticketTexts: { flex: 1, gap: spacing.xs / 2 },
}));
