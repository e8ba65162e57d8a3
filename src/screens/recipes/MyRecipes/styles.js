import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  search: { flex: 1 },
}));
