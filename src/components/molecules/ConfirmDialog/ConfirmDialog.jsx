import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { useBackButton } from '../../../utils/hooks/useBackButton';
import { Button } from '../../atoms/Button/Button';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { useStyles } from './styles';

/** An overlay rather than a native modal, because iOS presents only one of those at a time. */
export function ConfirmDialog({
  title,
  message,
  icon = 'help-outline',
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  const styles = useStyles();
  useBackButton(() => onAnswer(false));
  useAnnouncement(title);

  return (
    <View style={styles.backdrop}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}
      >
        <View style={[styles.stripe, isDestructive && styles.destructiveStripe]} />
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} shape="disc" />
          <Text role="heading" variant="title" isCentered style={styles.text}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" isCentered style={styles.text}>
            {message}
          </Text>
        </ScrollView>
        <ButtonRow style={styles.buttons}>
          <Button label={cancelLabel} variant="outlined" onPress={() => onAnswer(false)} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}
