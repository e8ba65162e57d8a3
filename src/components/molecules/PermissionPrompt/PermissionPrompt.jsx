import { Button } from '../../atoms/Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';

/**
 * Explains a `permission` from `usePermission` before the system prompt. After a denial it shows
 * `deniedHint` and links to the settings. Android still prompts after a first denial and after
 * "Only this time" has expired, so the request is offered while `permission.canAskAgain`.
 */
export function PermissionPrompt({ permission, icon, title, hint, deniedHint, requestLabel }) {
  const { isDenied, canAskAgain, requestPermission, openSettings } = permission;
  const requestAction = { label: requestLabel, onPress: requestPermission };
  const settingsAction = { label: 'Open settings', onPress: openSettings };
  return (
    <EmptyState
      icon={icon}
      title={title}
      hint={isDenied ? deniedHint : hint}
      action={isDenied && !canAskAgain ? settingsAction : requestAction}
    >
      {isDenied && canAskAgain && <Button variant="plain" {...settingsAction} />}
    </EmptyState>
  );
}
