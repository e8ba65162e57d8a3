import { Card, Icon, SettingsRow, useToast } from '../../../components';
import { useServices } from '../../../services/useServices';

/** Both app stores forbid offering this link only to users who give a high rating. */
export function StoreReviewLink() {
  const { storeReview } = useServices();
  const showToast = useToast();

  function openReviewPage() {
    storeReview
      .openReviewPage()
      .catch(() => showToast({ message: `We couldn't open ${storeReview.storeName}.` }));
  }

  return (
    <Card isFlush>
      <SettingsRow
        role="link"
        icon="megaphone-outline"
        title={`Review us on ${storeReview.storeName}`}
        hint="Tell other shoppers what you think"
        control={<Icon name="open-outline" color="onSurfaceVariant" />}
        onPress={openReviewPage}
      />
    </Card>
  );
}
