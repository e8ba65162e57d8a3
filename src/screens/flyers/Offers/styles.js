import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  filter: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  searchField: { marginHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  list: { gap: 0, paddingTop: spacing.sm },
}));
