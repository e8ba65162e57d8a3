import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
  plain: { minHeight: sizes.touchTarget },
  onBrand: { backgroundColor: colors.onBrand },
  danger: { backgroundColor: colors.error },
  dangerOutlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.error },
}));
