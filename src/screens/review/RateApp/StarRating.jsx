import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useServices } from '../../../services/useServices';
import { formatCount } from '../../../utils/formatting';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { useStyles } from './styles';

const RATING_NAMES = ['Poor', 'Could be better', 'All right', 'Good', 'Love it'];
const MISSING_MESSAGE = 'Choose a number of stars first.';

/** `stars` is 0 until the user chooses. `isMissing` shows the validation error. */
export function StarRating({ stars, isMissing, onChange }) {
  const styles = useStyles();
  const { haptics } = useServices();
  useAnnouncement(isMissing && MISSING_MESSAGE);

  function selectStars(starCount) {
    haptics.signalSelection();
    onChange(starCount);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {RATING_NAMES.map((name, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={formatCount(index + 1, 'star')}
            aria-checked={index + 1 === stars}
            onPress={() => selectStars(index + 1)}
            style={styles.star}
          >
            <Icon
              name={index < stars ? 'star' : 'star-outline'}
              size={38}
              color={index < stars ? 'star' : 'outline'}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="strong" color={isMissing ? 'error' : 'onSurfaceVariant'} isCentered>
        {isMissing ? MISSING_MESSAGE : (RATING_NAMES[stars - 1] ?? 'Tap a star')}
      </Text>
    </>
  );
}
