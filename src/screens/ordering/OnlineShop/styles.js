import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.background,
  },
}));
