import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
