import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  line: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
