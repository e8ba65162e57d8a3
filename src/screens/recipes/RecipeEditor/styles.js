import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  photoField: { gap: spacing.sm },
  photo: { width: '100%', aspectRatio: 1.7 },
  removePhotoButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  ingredientRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  ingredientInputs: { flexDirection: 'row', gap: spacing.xs },
  amountColumn: { width: 62 },
  cellInput: { paddingHorizontal: spacing.sm },
  nameInput: { minHeight: 0 },
  stepHeader: { marginRight: -spacing.md },
}));
