import { levenbergMarquardt } from 'ml-levenberg-marquardt';

export interface Problem<Constants> {
  start: Constants;
  /** The constants to fit. Each keeps its sign. */
  free: (keyof Constants)[];
  targets: number[];
  /** One figure for each target. */
  predict: (constants: Constants) => number[];
}

/** The constants whose predictions lie closest to the targets, after this many rounds. */
export function leastSquares<Constants extends Record<keyof Constants, number>>(
  { start, free, targets, predict }: Problem<Constants>,
  rounds: number,
): Constants {
  const scaled = (logFactors: number[]): Constants => ({
    ...start,
    ...Object.fromEntries(
      free.map((name, index) => [name, start[name] * Math.exp(logFactors[index] ?? 0)]),
    ),
  });
  const { parameterValues } = levenbergMarquardt(
    { x: [...targets.keys()], y: targets },
    (logFactors) => {
      const predictions = predict(scaled(logFactors));
      return (index) => predictions[index] ?? Number.NaN;
    },
    {
      initialValues: free.map(() => 0),
      gradientDifference: 0.02,
      // Gentle steps leave a constant that the data says little about near its start.
      damping: 0.1,
      dampingStepDown: 2,
      maxIterations: rounds,
    },
  );
  return scaled(parameterValues);
}
