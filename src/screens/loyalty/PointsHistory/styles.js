import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  list: { gap: 0 },
}));
