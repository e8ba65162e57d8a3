import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
