import { useController } from 'react-hook-form';
import { Notice, RowCard, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatCalendarDate } from '../../../utils/formatting';
import { ChoiceRow } from '../ChoiceRow';
import { PriceBadge } from './PriceBadge';
import { useItemOffers } from './useItemOffers';

/** Shows a product's offer, or lets a free-text `item` choose the form's `promotionId`. */
export function OfferChoices({ control, item }) {
  const formatMoney = useMoneyFormatter();
  const { field } = useController({ control, name: 'promotionId' });
  const { promotion, candidates } = useItemOffers().findItemOffers(item);

  function describeTerms({ wasPrice, validTo }) {
    const endDate = formatCalendarDate(validTo, 'dayMonth');
    return wasPrice ? `Was ${formatMoney(wasPrice)} · until ${endDate}` : `Until ${endDate}`;
  }

  if (candidates.length === 0) {
    if (!promotion) return null;
    const message = `On offer at ${formatMoney(promotion.price)}. ${describeTerms(promotion)}`;
    return <Notice tone="success" icon="pricetag-outline" message={message} />;
  }

  return (
    <>
      <Text variant="label">Choose an offer</Text>
      <RowCard role="radiogroup" aria-label="Choose an offer">
        {candidates.map((candidate) => (
          <ChoiceRow
            key={candidate.id}
            role="radio"
            isChecked={field.value === candidate.id}
            title={candidate.label}
            hint={describeTerms(candidate)}
            trailing={<PriceBadge price={candidate.price} />}
            onPress={() => field.onChange(candidate.id)}
          />
        ))}
        <ChoiceRow
          role="radio"
          isChecked={!candidates.some(({ id }) => id === field.value)}
          title="None of these"
          onPress={() => field.onChange(null)}
        />
      </RowCard>
    </>
  );
}
