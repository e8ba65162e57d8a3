import { useState } from 'react';
import { Button, EmptyState, Screen } from '../../../components';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { ReviewForm } from './ReviewForm';
import { StoreReviewLink } from './StoreReviewLink';

export function RateApp({ navigation }) {
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent && 'Thank you! Your review has been sent.');

  if (!isSent) return <ReviewForm onSent={() => setIsSent(true)} />;
  return (
    <Screen
      title="Rate the app"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="heart"
        tone="success"
        title="Thank you!"
        hint="Your review is with our team and helps us make Bilberry better."
      />
      <StoreReviewLink />
    </Screen>
  );
}
