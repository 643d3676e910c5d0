import { AccessibilityInfo } from 'react-native';
import { renderInApp } from '../../test/render';
import { Banner } from './Banner';

test('announces its message to VoiceOver', async () => {
  await renderInApp(<Banner isError icon="alert-circle-outline" message="Sign-in failed" />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Sign-in failed',
    { queue: true },
  );
});
