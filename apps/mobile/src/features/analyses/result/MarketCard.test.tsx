import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderInApp } from '../../../../test/render';
import { MarketCard } from './MarketCard';

test('announces a change of handicap line to VoiceOver', async () => {
  const markets = [
    { market: 'asianHandicap', line: -0.5, chances: [0.5, 0, 0, 0, 0.5] },
    { market: 'asianHandicap', line: 0.5, chances: [0.7, 0, 0, 0, 0.3] },
  ];
  const analysis = { homeName: 'Bodø', forecasts: [{ markets }] };
  await renderInApp(<MarketCard market="asianHandicap" analysis={analysis} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Higher handicap' }));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Bodø +0.5', { queue: true }],
  ]);
});
