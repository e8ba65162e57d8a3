import { PixelRatio } from 'react-native';
import { createStyles } from '../../../theme';

export const MAX_COLUMN_FONT_SCALE = 1.4;
const AMOUNT_COLUMN_WIDTH = 62 * Math.min(PixelRatio.getFontScale(), MAX_COLUMN_FONT_SCALE);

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
  amountColumn: { width: AMOUNT_COLUMN_WIDTH },
  cellInput: { paddingHorizontal: spacing.sm },
  nameInput: { minHeight: 0, alignSelf: 'center' },
  stepHeader: { marginRight: -spacing.md },
}));
