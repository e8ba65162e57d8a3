import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center', maxWidth: '40%' },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
