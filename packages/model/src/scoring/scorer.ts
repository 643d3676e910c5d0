export interface Accuracy {
  count: number;
  /** The ranked probability score, which takes the outcomes to be in order. */
  rps: number;
  logLoss: number;
  /** How often the likeliest outcome came true. */
  hitRate: number;
  /** How far stated chances lie from what happened, averaged over ten bands of chance. */
  calibrationError: number;
}

export interface CalibrationBand {
  count: number;
  stated: number;
  happened: number;
}

const BANDS = 10;
const LEAST_CHANCE = 1e-9;

/** Adds up how good the forecasts of one market were. */
export class Scorer {
  private readonly sums = { count: 0, rps: 0, logLoss: 0, hits: 0 };
  private readonly bands: CalibrationBand[] = Array.from({ length: BANDS }, () => ({
    count: 0,
    stated: 0,
    happened: 0,
  }));
  /** How often each set of winners was seen. */
  private readonly seen: number[] = [];
  private outcomes = 0;

  /** `winners` has the bit of each outcome that came true set, as `winnerBits` makes it. */
  add(chances: readonly number[], winners: number, times = 1): void {
    let cumulativeMiss = 0;
    let squares = 0;
    let likelihood = 1;
    let winnerCount = 0;
    let top = -1;
    let hit = 0;
    for (let outcome = 0; outcome < chances.length; outcome++) {
      const chance = chances[outcome] ?? 0;
      const won = (winners >> outcome) & 1;
      cumulativeMiss += chance - won;
      squares += cumulativeMiss * cumulativeMiss;
      winnerCount += won;
      if (won) likelihood *= Math.max(LEAST_CHANCE, chance);
      if (chance > top) {
        top = chance;
        hit = won;
      }
      const band = this.bands[Math.min(BANDS - 1, Math.floor(chance * BANDS))];
      if (!band) throw new RangeError(`${chance} is not a chance`);
      band.count += times;
      band.stated += times * chance;
      band.happened += times * won;
    }
    this.sums.count += times;
    this.sums.rps += (times * squares) / (chances.length - 1);
    this.sums.logLoss -= (times * Math.log(likelihood)) / winnerCount;
    this.sums.hits += times * hit;
    this.seen[winners] = (this.seen[winners] ?? 0) + times;
    this.outcomes = chances.length;
  }

  accuracy(): Accuracy {
    const { count, rps, logLoss, hits } = this.sums;
    const off = this.bands.reduce((sum, band) => sum + Math.abs(band.stated - band.happened), 0);
    return {
      count,
      rps: rps / count,
      logLoss: logLoss / count,
      hitRate: hits / count,
      calibrationError: off / (count * this.outcomes),
    };
  }

  /** The accuracy of always stating each outcome's share of these same matches. */
  baseline(): Accuracy {
    const shares = Array.from(
      { length: this.outcomes },
      (_, outcome) =>
        this.seen.reduce((sum, times, winners) => sum + times * ((winners >> outcome) & 1), 0) /
        this.sums.count,
    );
    const baseline = new Scorer();
    this.seen.forEach((times, winners) => baseline.add(shares, winners, times));
    return baseline.accuracy();
  }

  /** The mean stated chance in each band that was used, and how often those outcomes happened. */
  calibration(): CalibrationBand[] {
    return this.bands
      .filter(({ count }) => count > 0)
      .map(({ count, stated, happened }) => ({
        count,
        stated: stated / count,
        happened: happened / count,
      }));
  }
}

export function winnerBits<Outcome>(outcomes: readonly Outcome[], winners: Outcome[]): number {
  return winners.reduce((bits, winner) => bits | (1 << outcomes.indexOf(winner)), 0);
}
