import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 1.6 },
  details: { gap: spacing.xs, padding: spacing.md },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
