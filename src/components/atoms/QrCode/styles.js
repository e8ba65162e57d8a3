import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii }) => ({
  container: {
    alignSelf: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.barcodeBackground,
  },
}));
