import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '80%',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  stripe: { height: 6, backgroundColor: colors.primary },
  destructiveStripe: { backgroundColor: colors.error },
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  text: { alignSelf: 'stretch' },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
