import { useIsFocused } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { DialogContext, DialogLayer } from '../DialogHost/DialogHost';
import { RequestBanner } from '../RequestBanner/RequestBanner';
import { useStyles } from './styles';

/**
 * A centred modal that is open while mounted. Mount one at a time, since iOS presents only one.
 * It hides while its screen is not focused, or it would cover the screen that a link opens.
 */
export function FormModal({ title, onClose, requests = [], footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dialog, setModalCount } = use(DialogContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount, isFocused]);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dialog ? () => dialog.onAnswer(false) : onClose}
    >
      <DialogLayer dialog={dialog}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <View
            onAccessibilityEscape={onClose}
            collapsable={false}
            style={[styles.panel, { marginTop: insets.top, marginBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="onSurfaceVariant" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <RequestBanner requests={requests} />
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </DialogLayer>
    </Modal>
  );
}
