import { createStyles } from '../../../theme';

const MIN_COMMENT_HEIGHT = 120;

export const useStyles = createStyles(({ sizes, spacing }) => ({
  ratingCard: { paddingVertical: spacing.xl },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
  },
  comment: { minHeight: MIN_COMMENT_HEIGHT },
  counter: { alignSelf: 'flex-end', marginTop: -spacing.xs },
}));
