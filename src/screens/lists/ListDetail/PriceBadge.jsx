import { Badge } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { useStyles } from './styles';

export function PriceBadge({ price }) {
  const formatMoney = useMoneyFormatter();
  return <Badge tone="error" label={formatMoney(price)} style={useStyles().badge} />;
}
