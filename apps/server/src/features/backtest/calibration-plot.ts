import type { MarketId } from '@fmp/contract/markets';
import type { CalibrationBand } from '@fmp/model/scoring/scorer';
import type { Backtest } from './backtest.ts';

const PANELS: [MarketId, title: string][] = [
  ['result', 'Match result'],
  ['totalGoals', 'Over and under 2.5 goals'],
  ['firstHalfResult', 'Half-time result'],
];
const SIDE = 220;
const MARGIN = 64;
const TICKS = [0, 0.25, 0.5, 0.75, 1];
/** A band with fewer forecasts shows only luck. */
const MIN_COUNT = 30;

const x = (chance: number) => (chance * SIDE).toFixed(1);
const y = (chance: number) => x(1 - chance);

function tick(at: number): string {
  return `<path d="M${x(at)} 0V${SIDE}M0 ${y(at)}H${SIDE}" stroke="#e3e6ea"/>
<text x="${x(at)}" y="${SIDE + 16}">${at * 100}%</text>
<text x="-6" y="${y(at)}" dy="4" text-anchor="end">${at * 100}%</text>`;
}

/** A point, with the 95% interval of what happened. */
function point({ count, stated, happened }: CalibrationBand): string {
  const margin = 1.96 * Math.sqrt((happened * (1 - happened)) / count);
  return `<path d="M${x(stated)} ${y(Math.max(0, happened - margin))}V${y(Math.min(1, happened + margin))}" stroke="#1456c8"/>
<circle cx="${x(stated)}" cy="${y(happened)}" r="3" fill="#1456c8"/>`;
}

/** An SVG picture of stated chances against how often those outcomes happened. */
export function calibrationPlot({ markets }: Backtest): string {
  const panels = PANELS.map(([market, title], index) => {
    const bands = markets.get(market)?.ours.calibration() ?? [];
    const points = bands.filter(({ count }) => count >= MIN_COUNT).map(point);
    return `<g transform="translate(${MARGIN + index * (SIDE + MARGIN)} 36)">
<text x="${SIDE / 2}" y="-14" font-size="14" font-weight="600">${title}</text>
<text x="${SIDE / 2}" y="${SIDE + 36}">Stated chance</text>
<text transform="translate(-44 ${SIDE / 2}) rotate(-90)">Happened</text>
${TICKS.map(tick).join('\n')}
<path d="M0 ${SIDE}L${SIDE} 0" stroke="#7b8491" stroke-dasharray="4 4"/>
${points.join('\n')}
</g>`;
  });
  const size = `${PANELS.length * (SIDE + MARGIN) + 24} ${SIDE + 86}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size}" font-family="sans-serif" font-size="11" text-anchor="middle" fill="#22272e">
<title>Stated chances against how often the outcomes happened</title>
<rect width="100%" height="100%" fill="#fff"/>
${panels.join('\n')}
</svg>
`;
}
