import { createStyles } from '../../../theme';

const PLOT_HEIGHT = 96;
// Every second month has a label, which may therefore be wider than its column.
const MONTH_LABEL_WIDTH = 44;

export const useStyles = createStyles(({ colors, spacing }) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  toggle: { marginVertical: -spacing.sm },
  plot: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outlineVariant },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: PLOT_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  bar: {
    width: '66%',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.outline,
  },
  currentBar: { backgroundColor: colors.primary },
  monthLabel: { minWidth: MONTH_LABEL_WIDTH },
}));
