import { getSavingMinorUnits, toDecimalString } from '@bilberry/domain';
import { View } from 'react-native';
import { Badge, Button, FormModal, RemoteImage, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatTag } from '../../../utils/formatting';
import { formatValidity } from '../formatting';
import { PromotionPrice } from '../PromotionPrice';
import { useAddToList } from '../useAddToList';
import { useStyles } from './styles';

function describeProduct({ label, productName, brand, category }) {
  return [productName !== label && productName, brand, category].filter(Boolean).join(' · ');
}

export function PromotionModal({ promotion, today, onClose }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const addToList = useAddToList();
  const saving = getSavingMinorUnits(promotion);
  const productDescription = describeProduct(promotion);

  function handleAdd() {
    onClose();
    addToList(promotion);
  }

  return (
    <FormModal
      title="On offer"
      onClose={onClose}
      footer={<Button label="Add to list" icon="add" onPress={handleAdd} />}
    >
      <View style={styles.picture}>
        <RemoteImage
          url={promotion.imageUrl}
          contentFit="contain"
          fallbackIcon="pricetag-outline"
          style={styles.image}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="title">{promotion.label}</Text>
        {productDescription !== '' && <Text variant="caption">{productDescription}</Text>}
      </View>
      <PromotionPrice promotion={promotion} variant="display" />
      <View style={styles.badges}>
        {saving > 0 && (
          <Badge
            tone="success"
            icon="pricetag-outline"
            label={`You save ${formatMoney(toDecimalString(saving))}`}
          />
        )}
        <Badge tone="warning" icon="time-outline" label={formatValidity(promotion, today)} />
        {promotion.tags.map((tag) => (
          <Badge key={tag} label={formatTag(tag)} />
        ))}
      </View>
    </FormModal>
  );
}
