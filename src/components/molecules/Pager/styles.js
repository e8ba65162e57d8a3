import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  container: { flex: 1 },
  // Out of the flow, so that its fixed size does not keep the container from shrinking.
  carousel: { position: 'absolute' },
}));
