import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.sm,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radii.md,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
}));
