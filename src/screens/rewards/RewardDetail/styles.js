import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  image: { width: '100%', aspectRatio: 3 / 2 },
  body: { gap: spacing.sm, padding: spacing.lg },
}));
