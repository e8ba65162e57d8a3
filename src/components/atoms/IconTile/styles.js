import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radii, sizes }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.md },
  disc: { width: 80, height: 80, borderRadius: radii.pill },
}));
