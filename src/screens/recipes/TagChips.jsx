import { TASTE_TAGS } from '@bilberry/domain';
import { Chip } from '../../components';
import { formatTag } from '../../utils/formatting';

/** One checkbox chip for each of `tags`. `onChange` receives the new `selectedTags`. */
export function TagChips({ tags = TASTE_TAGS, selectedTags, onChange }) {
  return tags.map((tag) => {
    const isSelected = selectedTags.includes(tag);
    const otherTags = selectedTags.filter((selectedTag) => selectedTag !== tag);
    return (
      <Chip
        key={tag}
        label={formatTag(tag)}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherTags : [...otherTags, tag])}
      />
    );
  });
}
