import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  content: { flex: 1 },
}));
