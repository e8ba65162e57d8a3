import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  filter: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingTop: spacing.sm },
}));
