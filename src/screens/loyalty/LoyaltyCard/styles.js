import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  faceHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  holderName: { flex: 1, textAlign: 'right' },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  staleBadge: { alignSelf: 'center' },
  historyLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
