import { createStyles } from '../../../theme';

const AVATAR_SIZE = 56;

export const useStyles = createStyles(({ radii, spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
