import { createStyles } from '../../../theme';

// Two buttons wrap onto separate rows on a small phone.
const MIN_BUTTON_WIDTH = 150;

export const useStyles = createStyles(({ spacing }) => ({
  shortcuts: { flexDirection: 'row' },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH, paddingHorizontal: spacing.sm },
}));
