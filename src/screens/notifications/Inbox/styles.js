import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  notice: { marginBottom: spacing.md },
  sectionTitle: { marginBottom: spacing.md },
  laterSectionTitle: { marginTop: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  unreadTitle: { fontWeight: '700' },
  dot: { width: spacing.sm, height: spacing.sm, marginTop: spacing.xs, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
