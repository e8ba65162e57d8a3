import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  onBrand: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.brandOutline,
    backgroundColor: colors.brandOverlay,
  },
}));
