import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  summary: { flexDirection: 'row', gap: spacing.md },
  summaryTexts: { flex: 1, gap: spacing.xs / 2 },
  summaryBadges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  hoursTable: { gap: spacing.xs / 2, padding: spacing.sm },
  hoursRow: { padding: spacing.sm, borderRadius: radii.sm },
  hoursLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  hours: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryContainer,
  },
}));
