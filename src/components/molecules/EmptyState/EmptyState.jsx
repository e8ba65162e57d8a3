import { View } from 'react-native';
import { Button } from '../../atoms/Button/Button';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** `action` holds the props of the Button for the first action. */
export function EmptyState({ icon, tone, title, hint, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} shape="disc" />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.hint}>
        {hint}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}
