import { createStyles } from '../../../theme';

const IMAGE_SIZE = 112;

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  picture: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryContainer,
  },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  texts: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
