import { listBestPromotions } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../../components';
import { formatNumber } from '../../../utils/formatting';
import { PromotionModal } from '../PromotionModal';
import { PromotionRow } from '../PromotionRow';
import { SectionFallback } from '../SectionFallback';
import { useStorePromotions } from '../useStorePromotions';

const PREVIEW_COUNT = 3;

/** A titled section with the largest discounts at `storeId`. */
export function OfferPreview({ storeId }) {
  const navigation = useNavigation();
  const { promotions, today, query } = useStorePromotions(storeId);
  const [selectedId, setSelectedId] = useState(null);
  const bestPromotions = useMemo(() => listBestPromotions(promotions, PREVIEW_COUNT), [promotions]);
  const selectedPromotion = promotions.find(({ id }) => id === selectedId);
  const action = {
    label: `See all ${formatNumber(promotions.length)}`,
    onPress: () => navigation.navigate('Offers', { storeId }),
  };

  return (
    <>
      <SectionTitle title="Current offers" action={promotions.length > PREVIEW_COUNT && action} />
      <View>
        {bestPromotions.map((promotion, index) => (
          <PromotionRow
            key={promotion.id}
            promotion={promotion}
            today={today}
            isFirst={index === 0}
            isLast={index === bestPromotions.length - 1}
            onOpen={setSelectedId}
          />
        ))}
        {promotions.length === 0 && (
          <SectionFallback
            query={query}
            icon="pricetag-outline"
            emptyMessage="There are no offers here today."
            errorMessage="We couldn't load the offers."
          />
        )}
        {selectedPromotion && (
          <PromotionModal
            promotion={selectedPromotion}
            today={today}
            onClose={() => setSelectedId(null)}
          />
        )}
      </View>
    </>
  );
}
