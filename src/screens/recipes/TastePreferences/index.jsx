import { DIETARY_TAGS, TASTE_TAGS } from '@bilberry/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  ChipGroup,
  Screen,
  SectionTitle,
  Text,
  useDiscardPrompt,
  useToast,
} from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useUpdateUserMutation } from '../../../utils/session/api';
import { selectUser } from '../../../utils/session/slice';
import { TagChips } from '../TagChips';

const SECTIONS = [
  {
    title: 'My diet',
    hint: 'Recipes must suit all of these. If you have an allergy, always check the labels too.',
    tags: DIETARY_TAGS,
  },
  {
    title: 'What I like',
    hint: 'Recipes can be any of these. Choose none to see everything.',
    tags: TASTE_TAGS.filter((tag) => !DIETARY_TAGS.includes(tag)),
  },
];

export function TastePreferences({ navigation }) {
  const showToast = useToast();
  const { tastePrefs } = useSelector(selectUser);
  const [selectedTags, setSelectedTags] = useState(tastePrefs);
  const [updateUser] = useUpdateUserMutation();
  const allowLeaving = useDiscardPrompt(
    TASTE_TAGS.some((tag) => selectedTags.includes(tag) !== tastePrefs.includes(tag)),
  );

  const update = useSubmission(async () => {
    await updateUser({ tastePrefs: selectedTags }).unwrap();
    showToast({ message: 'Taste preferences saved' });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title="Taste preferences"
      subtitle="For recipes and offers"
      requests={[update]}
      footer={<Button label="Save" isPending={update.isPending} onPress={() => update.submit()} />}
    >
      {SECTIONS.map(({ title, hint, tags }) => (
        <Card key={title}>
          <SectionTitle title={title} />
          <Text variant="caption">{hint}</Text>
          <ChipGroup>
            <TagChips tags={tags} selectedTags={selectedTags} onChange={setSelectedTags} />
          </ChipGroup>
        </Card>
      ))}
    </Screen>
  );
}
