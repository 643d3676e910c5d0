import {
  type AnalysisInputs,
  type AnalysisRequest,
  ENGINE_CHOICES,
  type EngineChoice,
  Goals,
  INPUT_LIMITS,
  TeamName,
  uses,
} from '@fmp/contract/analyses';
import { completeOdds, TypedOdds } from '@fmp/contract/odds';
import { SIDES, type Side } from '@fmp/contract/primitives';
import * as v from 'valibot';

export interface RowValues {
  scored: string;
  conceded: string;
}

/** The form as typed. */
export interface FormValues {
  engine: EngineChoice;
  names: Record<Side, string>;
  rows: Record<Side, RowValues[]>;
  odds: Record<keyof TypedOdds, string>;
}

export type Submission = Pick<AnalysisRequest, 'engine' | 'names' | 'rows' | 'odds'>;

export const EMPTY_ROW: RowValues = { scored: '', conceded: '' };

export const TypedGoals = v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number), Goals);

const TypedPrice = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d+([.,]\d*)?)?$/),
  v.transform((price) => (price ? Number(price.replace(',', '.')) : undefined)),
  TypedOdds.entries.home,
);

export function rowValues({ scored, conceded }: Record<keyof RowValues, number>): RowValues {
  return { scored: String(scored), conceded: String(conceded) };
}

export function initialValues(
  inputs: AnalysisInputs | undefined,
  formatPrice: (price: number) => string,
): FormValues {
  const rows = (side: Side): RowValues[] =>
    inputs?.rows[side].map(rowValues) ??
    Array.from({ length: INPUT_LIMITS.minRows }, () => EMPTY_ROW);
  const price = (outcome: keyof TypedOdds): string => {
    const stored = inputs?.odds[outcome];
    return stored ? formatPrice(stored) : '';
  };
  return {
    engine: 'stat',
    names: { home: inputs?.match.home.name ?? '', away: inputs?.match.away.name ?? '' },
    rows: { home: rows('home'), away: rows('away') },
    odds: {
      home: price('home'),
      draw: price('draw'),
      away: price('away'),
      over: price('over'),
      under: price('under'),
    },
  };
}

/** The server's own rules, on text. A part that the chosen engine does not read is left out. */
export function formSchema(
  { engine, rows }: FormValues,
  initial: FormValues,
  isListed: boolean,
): v.GenericSchema<FormValues, Submission> {
  const unread = v.pipe(
    v.unknown(),
    v.transform(() => undefined),
  );
  // A short stored history may stand as it is. The minimum is for what a user types.
  const sideRows = (side: Side) => {
    const isStored = isListed && JSON.stringify(rows[side]) === JSON.stringify(initial.rows[side]);
    return v.pipe(
      v.array(v.object({ scored: TypedGoals, conceded: TypedGoals })),
      v.minLength(isStored ? 0 : INPUT_LIMITS.minRows),
    );
  };
  const odds = v.pipe(
    v.object(v.entriesFromList(v.keyof(TypedOdds).options, TypedPrice)),
    v.rawCheck(({ dataset, addIssue }) => {
      const checked = dataset.typed && !dataset.issues && completeOdds(dataset.value);
      if (checked && 'code' in checked) addIssue({ message: checked.code });
    }),
  );

  return v.object({
    engine: v.picklist(ENGINE_CHOICES),
    names: isListed ? unread : v.object(v.entriesFromList(SIDES, TeamName)),
    rows: uses(engine, 'stat')
      ? v.object({ home: sideRows('home'), away: sideRows('away') })
      : unread,
    odds: uses(engine, 'odds') ? odds : unread,
  }) as v.GenericSchema<FormValues, Submission>;
}
