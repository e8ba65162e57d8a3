import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  countdown: { fontVariant: ['tabular-nums'] },
  cardName: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  cardNameText: { flexShrink: 1 },
}));
