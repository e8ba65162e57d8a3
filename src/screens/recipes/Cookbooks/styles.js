import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  cover: { width: 72, height: 72, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.xs },
}));
