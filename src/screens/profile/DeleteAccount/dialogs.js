import { formatPoints } from '../../loyalty/formatting';

export function buildHandoverDialog(list) {
  return {
    title: `Hand over “${list.name}”?`,
    message: 'You will leave the list, and the member who joined first will own it.',
    icon: 'people-outline',
    confirmLabel: 'Hand over',
  };
}

export function buildDeletionDialog({ pointsBalance, sharedLists }) {
  const listNames = sharedLists.map(({ name }) => `“${name}”`).join(', ');
  const sentences = [
    pointsBalance > 0 && `You will lose ${formatPoints(pointsBalance)}.`,
    sharedLists.length > 0 && `${listNames} will be deleted for everyone.`,
    'This cannot be undone.',
  ];
  return {
    title: 'Delete your account?',
    message: sentences.filter(Boolean).join(' '),
    icon: 'trash-outline',
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
