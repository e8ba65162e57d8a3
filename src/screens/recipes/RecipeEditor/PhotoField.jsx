import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  PermissionPrompt,
  RemoteImage,
  RequestBanner,
  Text,
} from '../../../components';
import { useServices } from '../../../services/useServices';
import { usePermission } from '../../../utils/hooks/usePermission';
import { useSubmission } from '../../../utils/http/useSubmission';
import { RecipePhoto } from '../RecipePhoto';
import { useStyles } from './styles';

/** The draft's `photoUrl`: that of the saved `recipe`, the local URI of a new photo, or null. */
export function PhotoField({ recipe }) {
  const styles = useStyles();
  const { imagePicker } = useServices();
  const permission = usePermission(imagePicker);
  const [isCameraRequested, setIsCameraRequested] = useState(false);
  const { value: photoUrl, onChange } = useController({ name: 'photoUrl' }).field;

  const picking = useSubmission(async (pickPhoto) => {
    setIsCameraRequested(false);
    const uri = await pickPhoto();
    if (uri) onChange(uri);
  });

  function openCamera() {
    if (permission.isGranted) picking.submit(imagePicker.takePhoto);
    else setIsCameraRequested(true);
  }

  async function requestPermission() {
    if (await permission.requestPermission()) await picking.submit(imagePicker.takePhoto);
  }

  return (
    <View style={styles.photoField}>
      <Text variant="label">Photo (optional)</Text>
      <RequestBanner requests={[picking]} />
      {photoUrl && (
        <Card isFlush>
          {photoUrl === recipe?.photoUrl ? (
            <RecipePhoto recipe={recipe} label="Recipe photo" style={styles.photo} />
          ) : (
            <RemoteImage url={photoUrl} label="Recipe photo" style={styles.photo} />
          )}
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color="error"
            onPress={() => onChange(null)}
            style={styles.removePhotoButton}
          />
        </Card>
      )}
      <ButtonRow>
        <Button label="Camera" icon="camera-outline" variant="outlined" onPress={openCamera} />
        <Button
          label="Library"
          icon="images-outline"
          variant="outlined"
          onPress={() => picking.submit(imagePicker.choosePhoto)}
        />
      </ButtonRow>
      {isCameraRequested && !permission.isGranted && (
        <Card isFlush>
          <PermissionPrompt
            permission={{ ...permission, requestPermission }}
            icon="camera-outline"
            title="Photograph your dish"
            hint="Bilberry needs the camera to take the photo. Only you will see it."
            deniedHint="Camera access is off. Turn it on in settings, or choose a photo from your library."
            requestLabel="Continue"
          />
        </Card>
      )}
    </View>
  );
}
