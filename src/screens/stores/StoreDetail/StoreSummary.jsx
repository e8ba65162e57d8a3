import { computeDistanceKm } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Button, Card, IconTile, Notice, Text, useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { describeOpeningStatus, formatDistance } from '../formatting';
import { selectLastPosition } from '../slice';
import { buildDirectionsUrl } from './directions';
import { useStyles } from './styles';

export function StoreSummary({ store, now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const { links } = useServices();
  const position = useSelector(selectLastPosition);

  function openDirections() {
    links
      .openUrl(buildDirectionsUrl(store, Platform.OS))
      .catch(() => showToast({ message: 'Install a map app to get directions.' }));
  }

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon="storefront-outline" />
        <View style={styles.summaryTexts}>
          <Text variant="subtitle">{store.name}</Text>
          <Text variant="caption" selectable>
            {[store.address, store.city, store.postalCode].filter(Boolean).join(', ')}
          </Text>
          <View style={styles.summaryBadges}>
            <Badge {...describeOpeningStatus(store, now)} />
            {position && <Badge label={formatDistance(computeDistanceKm(position, store))} />}
          </View>
        </View>
      </View>
      {store.queueActive && (
        <Notice icon="people-outline" message="Book a time to skip the queue." />
      )}
      <View style={styles.wrappingRow}>
        <Button
          label="Directions"
          icon="navigate-outline"
          variant={store.queueActive ? 'outlined' : 'filled'}
          onPress={openDirections}
          style={styles.action}
        />
        {store.queueActive && (
          <Button
            label="Book entry"
            icon="ticket-outline"
            onPress={() => navigation.navigate('QueueBooking', { storeId: store.id })}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}
