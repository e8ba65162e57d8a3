import { RECIPE_LIMITS } from '@bilberry/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Card, SectionTitle, Stepper, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { selectAvailableIngredients } from '../availableIngredientsSlice';
import { useStyles } from './styles';

function IngredientRow({ name, amount, isAvailable, promotion, showsAvailability }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  return (
    <View accessible style={[styles.row, styles.dividedRow]}>
      <View style={styles.rowContent}>
        <Text>
          {amount !== '' && <Text style={styles.amount}>{amount} </Text>}
          {name}
        </Text>
        {promotion && (
          <View style={styles.offer}>
            <Badge
              tone="error"
              icon="pricetag-outline"
              label={`On offer ${formatMoney(promotion.price)}`}
            />
            <Text variant="caption">{promotion.productName ?? promotion.label}</Text>
          </View>
        )}
      </View>
      {showsAvailability && (
        <View>
          {isAvailable ? (
            <Badge tone="success" icon="checkmark" label="Have it" />
          ) : (
            <Badge tone="warning" label="Missing" />
          )}
        </View>
      )}
    </View>
  );
}

export function Ingredients({ rows, servings, onServingsChange }) {
  const styles = useStyles();
  const showsAvailability = useSelector(selectAvailableIngredients).length > 0;
  return (
    <View style={styles.section}>
      <SectionTitle title="Ingredients" />
      <Card isFlush>
        <View style={styles.row}>
          <Text variant="strong" style={styles.rowContent}>
            Servings
          </Text>
          <Stepper
            label="servings"
            value={servings}
            minimum={1}
            maximum={RECIPE_LIMITS.servings}
            onChange={onServingsChange}
          />
        </View>
        {rows.map((row, index) => (
          <IngredientRow key={index} {...row} showsAvailability={showsAvailability} />
        ))}
      </Card>
    </View>
  );
}
