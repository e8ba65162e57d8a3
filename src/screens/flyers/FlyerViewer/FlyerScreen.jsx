import { useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Pager, Screen } from '../../../components';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { formatValidity } from '../formatting';
import { PromotionModal } from '../PromotionModal';
import { FlyerPage } from './FlyerPage';
import { PageStrip } from './PageStrip';
import { useStyles } from './styles';

export function FlyerScreen({ flyer, today, query, onOpenOffers }) {
  const styles = useStyles();
  const zoomRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const [promotionId, setPromotionId] = useState(null);
  const promotion = flyer.promotions.find(({ id }) => id === promotionId);
  const isZoomed = zoomedIndex === pageIndex;
  const describePage = (index) => `Page ${index + 1} of ${flyer.pages.length}`;
  useAnnouncement(describePage(pageIndex));

  function showPage(index) {
    setPageIndex(index);
    setZoomedIndex((currentIndex) => (currentIndex === index ? index : null));
  }

  function renderPage({ page, index, size }) {
    return (
      <FlyerPage
        key={page.imageUrl}
        ref={index === pageIndex ? zoomRef : undefined}
        page={page}
        label={describePage(index)}
        viewport={size}
        isZoomed={index === zoomedIndex}
        onZoomChange={(isPageZoomed) => setZoomedIndex(isPageZoomed ? index : null)}
        onOpenPromotion={setPromotionId}
      />
    );
  }

  return (
    <Screen
      title={flyer.title}
      subtitle={`${describePage(pageIndex)} · ${formatValidity(flyer, today)}`}
      actions={
        <IconButton variant="onBrand" icon="search" label="Search offers" onPress={onOpenOffers} />
      }
      requests={[query]}
      isScrollable={false}
      footer={
        <View style={styles.toolbar}>
          <PageStrip pages={flyer.pages} pageIndex={pageIndex} onPageChange={showPage} />
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => zoomRef.current?.toggleZoom()}
            style={styles.zoomButton}
          />
        </View>
      }
    >
      <Pager
        pages={flyer.pages}
        pageIndex={pageIndex}
        onPageChange={showPage}
        isSwipeEnabled={!isZoomed}
        renderPage={renderPage}
      />
      {promotion && (
        <PromotionModal promotion={promotion} today={today} onClose={() => setPromotionId(null)} />
      )}
    </Screen>
  );
}
