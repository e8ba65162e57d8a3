import { createStyles } from '../../../theme';

const IMAGE_SIZE = 72;

export const useStyles = createStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xs },
}));
