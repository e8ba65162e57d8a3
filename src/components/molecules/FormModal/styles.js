import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 480,
    maxHeight: '90%',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
}));
