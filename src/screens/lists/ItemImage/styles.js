import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radii }) => ({
  image: { width: 34, height: 34, borderRadius: radii.sm },
}));
