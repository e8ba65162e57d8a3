import { TASTE_TAGS } from '@bilberry/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../utils/session/slice';

/** The selection starts from the taste preferences, and starts again when they change. */
export function useTagFilter() {
  const tastePrefs = useSelector(selectUser)?.tastePrefs ?? [];
  const preferencesKey = tastePrefs.join(',');
  const [override, setOverride] = useState(null);

  return {
    tags: [...new Set([...tastePrefs, ...TASTE_TAGS])],
    selectedTags: override?.preferencesKey === preferencesKey ? override.tags : tastePrefs,
    setSelectedTags: (tags) => setOverride({ preferencesKey, tags }),
  };
}
