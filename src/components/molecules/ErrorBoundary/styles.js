import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  fallback: { flex: 1, backgroundColor: colors.background },
}));
