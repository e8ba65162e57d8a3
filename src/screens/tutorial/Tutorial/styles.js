import { createStyles } from '../../../theme';

const MIN_ILLUSTRATION_HEIGHT = 160;

export const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  fill: { flex: 1 },
  skip: { alignItems: 'flex-end', justifyContent: 'center' },
  card: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.xl,
    borderRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  cardContent: { flexGrow: 1 },
  illustration: {
    flexGrow: 1,
    minHeight: MIN_ILLUSTRATION_HEIGHT,
    backgroundColor: colors.primaryContainer,
  },
  texts: { gap: spacing.md, marginVertical: spacing.sm, padding: spacing.xl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginTop: spacing.lg },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brandOutline,
  },
  selectedDot: { width: spacing.xl, backgroundColor: colors.priceTag },
}));
