import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
