import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ cardShadow, colors, radii, spacing }) => ({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
}));
