import { Divider } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatPointsChange } from '../../loyalty/formatting';
import { FigureRow } from '../FigureRow';

export function ReceiptTotals({ purchase }) {
  const formatMoney = useMoneyFormatter();
  const { amount, discount, points, refundedAmount, refundedPoints } = purchase;
  return (
    <>
      <Divider />
      <FigureRow variant="title" label="Total" value={formatMoney(amount)} />
      {Number(discount) > 0 && (
        <FigureRow label="You saved" value={formatMoney(discount)} valueColor="success" />
      )}
      <FigureRow label="You earned" value={formatPointsChange(points)} />
      {Number(refundedAmount) > 0 && (
        <FigureRow label="Refunded" value={formatMoney(refundedAmount)} valueColor="warning" />
      )}
      {refundedPoints > 0 && (
        <FigureRow
          label="Taken back"
          value={formatPointsChange(-refundedPoints)}
          valueColor="warning"
        />
      )}
    </>
  );
}
