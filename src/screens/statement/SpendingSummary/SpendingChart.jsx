import { View } from 'react-native';
import { Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatMonth } from '../formatting';
import { useStyles } from './styles';

const LABEL_PROPS = { variant: 'small', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function SpendingChart({ months }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const maxAmount = Math.max(...months.map(({ amount }) => Number(amount)));
  const description = months
    .map(({ month, amount }) => `${formatMonth(month, 'monthYear')}: ${formatMoney(amount)}`)
    .join('. ');

  function renderColumn({ month, amount }, index) {
    const monthsAgo = months.length - 1 - index;
    const height = maxAmount > 0 ? `${(Number(amount) / maxAmount) * 100}%` : 0;
    return (
      <View key={month} style={styles.column}>
        <View style={styles.track}>
          <View style={[styles.bar, monthsAgo === 0 && styles.currentBar, { height }]} />
        </View>
        {monthsAgo % 2 === 0 && (
          <Text isCentered style={styles.monthLabel} {...LABEL_PROPS}>
            {formatMonth(month, 'month')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={`Spending by month. ${description}`}>
      <Text {...LABEL_PROPS}>{formatMoney(maxAmount)}</Text>
      <View style={styles.plot}>{months.map(renderColumn)}</View>
    </View>
  );
}
