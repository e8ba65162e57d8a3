import { View } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

const ICON_SIZES = { tile: 22, disc: 36 };

/** `tone` is primary, success, warning or error. `shape` is a key of ICON_SIZES. */
export function IconTile({ icon, tone = 'primary', shape = 'tile' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.container, styles[shape], { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} size={ICON_SIZES[shape]} color={tone} />
    </View>
  );
}
