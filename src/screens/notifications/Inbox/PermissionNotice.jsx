import { Notice } from '../../../components';
import { useServices } from '../../../services/useServices';
import { usePermission } from '../../../utils/hooks/usePermission';
import { useStyles } from './styles';

/** Offers the system permission to a user who has not been asked yet. */
export function PermissionNotice() {
  const styles = useStyles();
  const permission = usePermission(useServices().push);
  if (permission.isLoading || permission.isGranted || permission.isDenied) return null;
  return (
    <Notice
      icon="notifications-outline"
      message="See these without opening the app."
      action={{ label: 'Allow', onPress: permission.requestPermission }}
      style={styles.notice}
    />
  );
}
