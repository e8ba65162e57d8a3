import { useCallback } from 'react';
import { Notice, Screen } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { useStore } from '../../stores/useStore';
import { PromotionModal } from '../PromotionModal';
import { useStorePromotions } from '../useStorePromotions';
import { OfferFilter } from './OfferFilter';
import { OfferList } from './OfferList';
import { useStyles } from './styles';
import { useOfferFilter } from './useOfferFilter';

/** Lists the offers at `storeId`, or in every store without it. `promotionId` opens one of them. */
export function Offers({ navigation, route }) {
  const styles = useStyles();
  const { storeId, promotionId } = route.params ?? {};
  const { data: store } = useStore(storeId);
  const { promotions, today, query } = useStorePromotions(storeId);
  const filter = useOfferFilter(promotions);
  const selectedPromotion = promotions.find(({ id }) => id === promotionId);
  const isUnavailable =
    Boolean(promotionId) && !selectedPromotion && query.isSuccess && !query.isFetching;
  const subtitleParts = [
    query.data && formatCount(filter.matches.length, 'offer'),
    storeId ? store?.name : 'In every store',
  ];

  const openPromotion = useCallback(
    (id) => navigation.setParams({ promotionId: id }),
    [navigation],
  );
  const closePromotion = () => navigation.setParams({ promotionId: undefined });

  return (
    <Screen
      title="Offers"
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      requests={[query]}
      isScrollable={false}
    >
      {isUnavailable && (
        <Notice
          tone="warning"
          message="That offer has ended."
          onDismiss={closePromotion}
          style={styles.notice}
        />
      )}
      {promotions.length > 0 && <OfferFilter filter={filter} />}
      <OfferList query={query} filter={filter} today={today} onOpen={openPromotion} />
      {selectedPromotion && (
        <PromotionModal promotion={selectedPromotion} today={today} onClose={closePromotion} />
      )}
    </Screen>
  );
}
