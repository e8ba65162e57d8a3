import { getPayTokenRemainingSeconds, PAY_TOKEN_TTL_SECONDS } from '@bilberry/domain';
import { View } from 'react-native';
import { Card, EmptyState, Icon, ProgressBar, QrCode, Text } from '../../../components';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { useFullBrightness } from '../../../utils/hooks/useFullBrightness';
import { useNow } from '../../../utils/hooks/useNow';
import { formatCardName } from '../formatting';
import { readClocks } from './clocks';
import { useStyles } from './styles';

const TICK_INTERVAL_MS = 250;
const EXPIRED_TITLE = 'This code has expired';

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The QR of `token` until its countdown ends or the server reports that it `isExpired`. */
export function PayCode({ token, isExpired, renewAction }) {
  const styles = useStyles();
  const now = useNow(TICK_INTERVAL_MS);
  const remainingSeconds = getPayTokenRemainingSeconds(token.start, readClocks(now));
  const isValid = !isExpired && remainingSeconds > 0;
  useFullBrightness(isValid);
  useAnnouncement(isValid ? 'Your payment code is ready to scan' : EXPIRED_TITLE);

  if (!isValid) {
    return (
      <EmptyState
        icon="time-outline"
        tone="warning"
        title={EXPIRED_TITLE}
        hint={`For your safety, a payment code works for ${PAY_TOKEN_TTL_SECONDS / 60} minutes.`}
        action={renewAction}
      />
    );
  }
  return (
    <Card>
      <Text role="heading" variant="subtitle" isCentered>
        Scan this at the checkout
      </Text>
      <QrCode value={token.payToken} label="Payment code" />
      <ProgressBar label="Time left" fraction={remainingSeconds / PAY_TOKEN_TTL_SECONDS} />
      <Text color="onSurfaceVariant" isCentered style={styles.countdown}>
        Expires in {formatCountdown(remainingSeconds)}
      </Text>
      <View style={styles.cardName}>
        <Icon name="card-outline" />
        <Text variant="strong" style={styles.cardNameText}>
          {formatCardName(token.card)}
        </Text>
      </View>
    </Card>
  );
}
