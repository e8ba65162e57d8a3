import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  invite: { alignItems: 'center', gap: spacing.xs },
  inviteCode: { letterSpacing: 3 },
}));
