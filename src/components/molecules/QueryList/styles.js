import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  spaced: { gap: spacing.md },
}));
