import { createStyles } from '../../../theme';

const FACE_HEIGHT = 176;

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  face: {
    minHeight: FACE_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -FACE_HEIGHT / 3,
    right: -FACE_HEIGHT / 4,
    width: FACE_HEIGHT,
    height: FACE_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.brandOverlay,
  },
  faceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  brand: { flex: 1 },
  digits: { letterSpacing: 2 },
  amount: { alignItems: 'flex-end', gap: spacing.xs },
}));
