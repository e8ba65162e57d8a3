import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const ICON_COLORS = { plain: 'primary', filled: 'onPrimary', onBrand: 'onBrand' };

/** `label` is read by screen readers. `variant` is a key of ICON_COLORS. */
export function IconButton({ icon, label, variant = 'plain', color, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
      {children}
    </Touchable>
  );
}
