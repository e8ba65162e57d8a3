import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, fontSizes, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontSize: fontSizes.md,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
}));
