import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.barcodeBackground,
  },
  bars: { alignItems: 'center' },
  digits: { fontWeight: '400', letterSpacing: 2, fontVariant: ['tabular-nums'] },
}));
