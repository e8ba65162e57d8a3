import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
