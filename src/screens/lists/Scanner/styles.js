import { StyleSheet } from 'react-native';
import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  prompt: { flexGrow: 1, padding: spacing.lg },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    overflow: 'hidden',
    backgroundColor: colors.barcode,
  },
  camera: { ...StyleSheet.absoluteFill },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  frame: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: 300,
    height: 170,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 3,
    borderColor: colors.onBrand,
  },
  scanLine: { height: 2, backgroundColor: colors.priceTag },
  torch: { width: sizes.control, height: sizes.control, backgroundColor: colors.scrim },
  scannedItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
