import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  trackOnBrand: { backgroundColor: colors.brandOverlay },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  fillOnBrand: { backgroundColor: colors.priceTag },
}));
