import { EmptyState } from '../EmptyState/EmptyState';

/**
 * Explains a `permission` from `usePermission` before the system prompt. After a denial it shows
 * `deniedHint` and links to the settings.
 */
export function PermissionPrompt({
  permission,
  icon,
  title,
  hint,
  deniedHint,
  requestLabel,
  children,
}) {
  const action = permission.isDenied
    ? { label: 'Open settings', onPress: permission.openSettings }
    : { label: requestLabel, onPress: permission.requestPermission };
  return (
    <EmptyState
      icon={icon}
      title={title}
      hint={permission.isDenied ? deniedHint : hint}
      action={action}
    >
      {children}
    </EmptyState>
  );
}
