import { useTranslation } from 'react-i18next';
import type { Catalogue } from '../../i18n/catalogue';
import type { Column } from './FigureTable';

type Figure = keyof Catalogue['leagues']['short'];

const WIDTHS: Record<Figure, number> = {
  played: 23,
  won: 23,
  drawn: 23,
  lost: 23,
  difference: 32,
  points: 30,
  form: 112,
  appearances: 38,
  goals: 42,
  assists: 36,
};

type Heading = Pick<Column<unknown>, 'heading' | 'name' | 'width'>;

interface Columns {
  headingOf: (figure: Figure) => Heading;
  /** The column of a figure that rows hold under its own name. */
  columnOf: <Name extends Figure>(figure: Name) => Column<Record<NoInfer<Name>, number>>;
}

export function useColumns(): Columns {
  const { t } = useTranslation('leagues');
  const headingOf = (figure: Figure): Heading => ({
    heading: t(`short.${figure}`),
    name: t(`long.${figure}`),
    width: WIDTHS[figure],
  });
  return {
    headingOf,
    columnOf: (figure) => ({ ...headingOf(figure), text: (row) => row[figure] }),
  };
}
