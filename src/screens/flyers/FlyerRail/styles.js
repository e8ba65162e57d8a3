import { createStyles } from '../../../theme';

const CARD_WIDTH = 152;

export const useStyles = createStyles(({ spacing }) => ({
  // Scrolls to the edges of the screen and leaves room for the cards' shadows.
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: { flexGrow: 1, width: CARD_WIDTH },
  cover: { width: '100%', aspectRatio: 3 / 2 },
  price: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  texts: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
