import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  filters: { gap: spacing.xs },
  search: { marginBottom: spacing.sm },
}));
