import { MAX_ITEM_TEXT_LENGTH } from '@bilberry/domain';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  Button,
  ButtonRow,
  PermissionPrompt,
  Screen,
  Text,
  TextPromptModal,
} from '../../../components';
import { useServices } from '../../../services/useServices';
import { usePermission } from '../../../utils/hooks/usePermission';
import { NAME_RULES } from '../nameRules';
import { BarcodeModal } from './BarcodeModal';
import { ScannedItem } from './ScannedItem';
import { useStyles } from './styles';
import { useScanning } from './useScanning';
import { Viewfinder } from './Viewfinder';

/** Adds each scanned product to the list `route.params.listId`, and stays open for the next one. */
export function Scanner({ navigation, route }) {
  const { listId } = route.params;
  const styles = useStyles();
  const { barcodeScanner } = useServices();
  const permission = usePermission(barcodeScanner);
  const scanning = useScanning(listId);
  const [isTyping, setIsTyping] = useState(false);

  return (
    <Screen
      title="Scan a barcode"
      isScrollable={false}
      footer={
        <>
          {scanning.addedItem && <ScannedItem listId={listId} addedItem={scanning.addedItem} />}
          <ButtonRow>
            <Button label="Type it in" variant="outlined" onPress={() => setIsTyping(true)} />
            <Button label="Done" onPress={() => navigation.goBack()} />
          </ButtonRow>
        </>
      }
    >
      {permission.isGranted && (
        <Viewfinder
          hint={scanning.isLookingUp ? 'Looking it up…' : 'Line up the barcode inside the frame'}
          isPaused={isTyping || scanning.unknownEan !== null}
          onBarcode={scanning.addBarcode}
        />
      )}
      {!permission.isGranted && !permission.isLoading && (
        <ScrollView contentContainerStyle={styles.prompt}>
          <PermissionPrompt
            permission={permission}
            icon="camera-outline"
            title="Scan with your camera"
            hint="Point it at a barcode and the product goes on your list. No picture is kept."
            deniedHint="Bilberry is not allowed to use the camera. Allow it in settings, or type the barcode in."
            requestLabel="Continue"
          />
        </ScrollView>
      )}
      {isTyping && (
        <BarcodeModal onSubmit={scanning.addBarcode} onClose={() => setIsTyping(false)} />
      )}
      {scanning.unknownEan !== null && !isTyping && (
        <TextPromptModal
          title="We don't know this product"
          label="Item name"
          rules={NAME_RULES}
          maxLength={MAX_ITEM_TEXT_LENGTH}
          submitLabel="Add as free text"
          onSubmit={scanning.addUnknownProduct}
          onClose={scanning.dismissUnknownProduct}
        >
          <Text color="onSurfaceVariant">
            Barcode {scanning.unknownEan} is not in our catalogue. Give it a name to add it anyway.
          </Text>
        </TextPromptModal>
      )}
    </Screen>
  );
}
