import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { TextField } from './TextField';

test('leaves autoFocus to the native input on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<TextField label="Name" autoFocus />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('applies autoFocus after a delay on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const ref = createRef();
  render(<TextField ref={ref} label="Name" autoFocus />);

  jest.runOnlyPendingTimers();

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(ref.current.focus).toHaveBeenCalledTimes(1);
});

test('has the screen reader speak errorMessage', () => {
  render(<TextField label="Name" errorMessage="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
