/** A Kalman filter's belief in one quantity: a part that lasts, plus form that fades. */
export interface Rating {
  lasting: number;
  form: number;
  lastingVariance: number;
  formVariance: number;
  covariance: number;
}

export function newRating(lasting: number, lastingVariance: number, formVariance = 0): Rating {
  return { lasting, form: 0, lastingVariance, formVariance, covariance: 0 };
}

export function meanOf(rating: Rating): number {
  return rating.lasting + rating.form;
}

export function varianceOf(rating: Rating): number {
  return rating.lastingVariance + 2 * rating.covariance + rating.formVariance;
}

/** After time has passed: the lasting part is less sure, and form has gone back toward none. */
export function aged(rating: Rating, drift: number, formKept = 1, usualFormVariance = 0): Rating {
  return {
    lasting: rating.lasting,
    // Adding 0 turns -0, which JSON cannot hold, into 0.
    form: rating.form * formKept + 0,
    lastingVariance: rating.lastingVariance + drift,
    formVariance:
      usualFormVariance + (rating.formVariance - usualFormVariance) * formKept * formKept,
    covariance: rating.covariance * formKept + 0,
  };
}

/** Learns, in place, from one noisy reading. The order of several readings does not matter. */
export function observe(rating: Rating, reading: number, noise: number): void {
  const miss = reading - meanOf(rating);
  const total = varianceOf(rating) + noise;
  const lastingGain = (rating.lastingVariance + rating.covariance) / total;
  const formGain = (rating.formVariance + rating.covariance) / total;
  rating.lasting += lastingGain * miss;
  rating.form += formGain * miss;
  rating.lastingVariance -= lastingGain * lastingGain * total;
  rating.formVariance -= formGain * formGain * total;
  rating.covariance -= lastingGain * formGain * total;
}
