import { useState } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../services/useServices';
import { useCreateCookbookMutation } from './api';
import { CookbookNameModal } from './CookbookNameModal';

/** Creates a cookbook, with the recipe `recipeId` in it if given. */
export function NewCookbookModal({ recipeId, ...props }) {
  const { generateUuid } = useServices();
  const showToast = useToast();
  const [id] = useState(() => generateUuid());
  const [createCookbook] = useCreateCookbookMutation();

  async function submitCookbook(name) {
    await createCookbook({ id, name, recipeId }).unwrap();
    if (recipeId) showToast({ message: `Saved to ${name}` });
  }

  return (
    <CookbookNameModal
      title="New cookbook"
      submitLabel="Create"
      onSubmit={submitCookbook}
      {...props}
    />
  );
}
