import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  container: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.md,
    backgroundColor: colors.outlineVariant,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.sm, backgroundColor: colors.outlineVariant },
  shortLine: { width: '55%' },
}));
