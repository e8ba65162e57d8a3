import { StyleSheet } from 'react-native';
import { createStyles } from '../../../theme';

const MIN_ROW_HEIGHT = 56;

export const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  listContent: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    // Lets the last row scroll clear of a toast.
    paddingBottom: 2 * MIN_ROW_HEIGHT,
  },
  notice: { marginTop: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-end' },
  headingTitle: { flex: 1, marginTop: spacing.lg, marginBottom: spacing.sm },
  headingAction: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  rowToggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowDetails: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  doneText: { color: colors.onSurfaceVariant, textDecorationLine: 'line-through' },
  badge: { alignSelf: 'center' },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.error,
  },
  addBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chips: { marginTop: -spacing.xs },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  resultsContent: { padding: spacing.lg },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
