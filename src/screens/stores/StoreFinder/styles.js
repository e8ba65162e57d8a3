import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  results: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  map: { flex: 1 },
}));
