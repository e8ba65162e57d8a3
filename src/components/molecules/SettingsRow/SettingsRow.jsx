import { View } from 'react-native';
import { Icon } from '../../atoms/Icon/Icon';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** A row of a flush Card. It ends with `control`, or with a chevron if it only has `onPress`. */
export function SettingsRow({ icon, tone, title, hint, control, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
      {control ?? (props.onPress && <Icon name="chevron-forward" color="onSurfaceVariant" />)}
    </Container>
  );
}
