import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  sectionBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
}));
