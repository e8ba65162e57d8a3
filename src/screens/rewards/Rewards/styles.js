import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  rewardCard: { flexGrow: 1 },
  rewardImage: { width: '100%', aspectRatio: 3 / 2 },
  rewardBody: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  rewardCost: { flexGrow: 1, marginBottom: spacing.xs },
}));
