import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  value: { minWidth: 32 },
}));
