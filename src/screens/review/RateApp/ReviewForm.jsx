import { MAX_REVIEW_COMMENT_LENGTH } from '@bilberry/domain';
import { useState } from 'react';
import { Button, Card, Screen, Text, TextField, useDiscardPrompt } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useCreateReviewMutation } from '../api';
import { StarRating } from './StarRating';
import { StoreReviewLink } from './StoreReviewLink';
import { useStyles } from './styles';

export function ReviewForm({ onSent }) {
  const styles = useStyles();
  const { appVersion, generateUuid, haptics } = useServices();
  const [createReview] = useCreateReviewMutation();
  const [draft, setDraft] = useState({ stars: 0, comment: '' });
  const [isRatingMissing, setIsRatingMissing] = useState(false);

  // A retry repeats the id, so it is stored once. An edited review needs a new id.
  function editDraft(changes) {
    setDraft({ ...draft, ...changes, id: generateUuid() });
  }

  const submission = useSubmission(async () => {
    setIsRatingMissing(draft.stars === 0);
    if (draft.stars === 0) return;
    await createReview({ ...draft, appVersion }).unwrap();
    haptics.signalSuccess();
    onSent();
  });

  useDiscardPrompt(draft.comment.trim() !== '');

  return (
    <Screen
      title="Rate the app"
      subtitle={`Version ${appVersion}`}
      requests={[submission]}
      footer={
        <Button
          label="Send review"
          isPending={submission.isPending}
          onPress={() => submission.submit()}
        />
      }
    >
      <Card style={styles.ratingCard}>
        <Text role="heading" variant="title" isCentered>
          How do you like the app?
        </Text>
        <StarRating
          stars={draft.stars}
          isMissing={isRatingMissing && draft.stars === 0}
          onChange={(stars) => editDraft({ stars })}
        />
      </Card>
      <Card>
        <TextField
          multiline
          label="Comment (optional)"
          placeholder="What works well? What could be better?"
          maxLength={MAX_REVIEW_COMMENT_LENGTH}
          value={draft.comment}
          onChangeText={(comment) => editDraft({ comment })}
          inputStyle={styles.comment}
        />
        <Text variant="small" style={styles.counter}>
          {draft.comment.length} of {MAX_REVIEW_COMMENT_LENGTH} characters
        </Text>
      </Card>
      <StoreReviewLink />
    </Screen>
  );
}
