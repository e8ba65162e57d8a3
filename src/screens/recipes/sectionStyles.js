import { createStyles } from '../../theme';

/** Shared by Discover, Mine and Cookbooks, which sit under one header. */
export const useSectionStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  content: { paddingTop: spacing.sm },
}));
