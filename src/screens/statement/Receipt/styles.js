import { createStyles } from '../../../theme';

const IMAGE_SIZE = 32;

export const useStyles = createStyles(({ radii, spacing }) => ({
  summary: { marginBottom: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.sm },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end' },
}));
