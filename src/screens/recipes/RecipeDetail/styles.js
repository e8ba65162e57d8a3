import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  photo: { width: '100%', aspectRatio: 1.7 },
  overview: { gap: spacing.sm, padding: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  section: { gap: spacing.md, marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dividedRow: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  rowContent: { flex: 1, gap: spacing.xs },
  amount: { fontWeight: '700', color: colors.heading },
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    minWidth: 28,
    padding: spacing.xs,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  stepText: { flex: 1, marginTop: spacing.xs / 2 },
}));
