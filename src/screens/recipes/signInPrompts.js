export const SIGN_IN_PROMPTS = {
  recipes: {
    title: 'My recipes',
    icon: 'create-outline',
    hint: 'Write down your own recipes. Only you can see them.',
  },
  cookbooks: {
    title: 'Cookbooks',
    icon: 'book-outline',
    hint: 'Keep your favourite recipes together, even without a connection.',
  },
  tastePreferences: {
    title: 'Taste preferences',
    icon: 'heart-outline',
    hint: 'Tell us what you like to eat and see recipes that suit you.',
  },
};
