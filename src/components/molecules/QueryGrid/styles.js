import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { marginHorizontal: -spacing.md / 2 },
  cell: { width: '50%', paddingHorizontal: spacing.md / 2 },
}));
