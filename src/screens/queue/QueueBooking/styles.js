import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '50%' },
  slot: {
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  fullSlot: { backgroundColor: colors.outlineVariant },
  selectedSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
