import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderInApp } from '../../test/render';
import { Calendar } from './Calendar';

beforeEach(async () => {
  jest.clearAllMocks();
  await renderInApp(<Calendar date="2027-01-09" onChange={jest.fn()} onClose={jest.fn()} />);
});

test('announces a change of month to VoiceOver', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['February 2027', { queue: true }],
  ]);
});

test('does not announce the initial month', () => {
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});
