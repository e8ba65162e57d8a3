import { createStyles } from '../../../theme';

const BADGE_SIZE = 19;

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.unreadBadge,
  },
  count: { fontWeight: '700' },
}));
