import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Text } from '../../../components';
import { formatNumber } from '../../../utils/formatting';
import { openTab } from '../../../utils/navigation';
import { selectIsSignedIn } from '../../../utils/session/slice';
import { useLastUpdatedLabel } from '../useLastUpdatedLabel';
import { useLoyaltyCard } from '../useLoyaltyCard';
import { RewardProgress } from './RewardProgress';
import { useStyles } from './styles';

function GuestSummary() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.panel, styles.row]}>
      <View style={styles.texts}>
        <Text variant="subtitle" color="onBrand">
          Earn points on every shop
        </Text>
        <Text variant="caption" color="onBrand">
          Get your free loyalty card.
        </Text>
      </View>
      <Button variant="onBrand" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </View>
  );
}

function CardholderSummary() {
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useLoyaltyCard();
  const lastUpdatedLabel = useLastUpdatedLabel(query);
  const card = query.data;
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="caption" color="onBrand">
            Your points
          </Text>
          <Text variant="display" color="onBrand">
            {card ? formatNumber(card.pointsBalance) : '–'}
          </Text>
          {lastUpdatedLabel && !query.isFetching && (
            <Text variant="small" color="onBrand">
              {lastUpdatedLabel}
            </Text>
          )}
        </View>
        <Button
          variant="onBrand"
          icon="barcode-outline"
          label="Show card"
          onPress={() => openTab(navigation, 'Card')}
        />
      </View>
      {card && <RewardProgress pointsBalance={card.pointsBalance} />}
    </View>
  );
}

/** The points balance with the progress to the next reward, or an invitation for a guest. */
export function PointsSummary() {
  return useSelector(selectIsSignedIn) ? <CardholderSummary /> : <GuestSummary />;
}
