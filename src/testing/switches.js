import { screen } from '@testing-library/react-native';

/** Reads the switch with `label`. Testing Library's matchers know only the props of the iOS one. */
export function getSwitchState(label) {
  const { props } = screen.getByLabelText(label);
  return { isOn: props.on ?? props.value, isEnabled: props.enabled ?? !props.disabled };
}
