import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { FigureRow } from '../FigureRow';
import { formatMonth } from '../formatting';
import { SpendingChart } from './SpendingChart';
import { useStyles } from './styles';

function SpendingTable({ months }) {
  const formatMoney = useMoneyFormatter();
  return [...months]
    .reverse()
    .map(({ month, amount, discount }) => (
      <FigureRow
        key={month}
        variant="caption"
        valueColor="heading"
        label={formatMonth(month, 'monthYear')}
        value={`${formatMoney(amount)} · saved ${formatMoney(discount)}`}
      />
    ));
}

export function SpendingSummary({ summary }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const [isTableVisible, setIsTableVisible] = useState(false);
  const MonthlySpending = isTableVisible ? SpendingTable : SpendingChart;

  return (
    <Card>
      <View style={styles.totals}>
        <View accessible>
          <Text variant="caption">Spent in 12 months</Text>
          <Text variant="headline">{formatMoney(summary.amount)}</Text>
        </View>
        <View accessible>
          <Text variant="caption">Saved with offers</Text>
          <Text variant="headline" color="success">
            {formatMoney(summary.discount)}
          </Text>
        </View>
      </View>
      <MonthlySpending months={summary.months} />
      <Button
        variant="plain"
        label={isTableVisible ? 'Show the chart' : 'Show the figures'}
        onPress={() => setIsTableVisible(!isTableVisible)}
        style={styles.toggle}
      />
    </Card>
  );
}
