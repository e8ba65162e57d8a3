import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  container: { overflow: 'hidden' },
}));
