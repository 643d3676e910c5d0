import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../test/render';
import { ResultSplit } from './ResultSplit';
import { lightTheme } from './theme';

test('Skia draws each outcome as wide as its chance, and a screen reader hears the figures', async () => {
  await renderInApp(
    <ResultSplit chances={[0.5, 0.3, 0.2]} home="Yeşilırmak" away="Gölbaşı" />,
    'tr',
  );
  const chart = screen.getByLabelText('Yeşilırmak %50, Beraberlik %30, Gölbaşı %20');

  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  const widths = ['home', 'draw', 'away'].map((tone) => {
    const [bar] = chart.queryAll(
      ({ props }) => props.path && props.color === lightTheme.colors[tone],
    );
    return Math.round(bar.props.path.computeTightBounds().width / 10) * 10;
  });
  expect(widths).toEqual([150, 90, 60]);
});
