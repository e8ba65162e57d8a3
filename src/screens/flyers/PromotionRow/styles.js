import { createStyles } from '../../../theme';

const IMAGE_SIZE = 52;

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xs },
  addButton: { borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
}));
