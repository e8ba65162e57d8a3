import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  wasPrice: { textDecorationLine: 'line-through' },
}));
