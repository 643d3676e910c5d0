import type { Scorer } from '@fmp/contract/league-facts';
import type { Season } from '@fmp/contract/leagues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../ui/Crest';
import { EmptyState } from '../../ui/EmptyState';
import { FigureTable } from './FigureTable';
import { useColumns } from './use-columns';
import { useSeasonName } from './use-season-name';

export function TopScorers({
  scorers,
  season,
}: {
  scorers: Scorer[];
  season: Season;
}): ReactElement {
  const { t } = useTranslation('leagues');
  const { columnOf } = useColumns();
  const title = useSeasonName(season);

  if (scorers.length === 0) {
    return (
      <EmptyState icon="soccer" title={t('empty.scorers.title')} hint={t('empty.scorers.hint')} />
    );
  }
  return (
    <FigureTable
      title={title}
      rows={scorers}
      columns={[
        columnOf('appearances'),
        columnOf('assists'),
        { ...columnOf('goals'), strong: true },
      ]}
      subject={({ name, team, goals }) => ({
        // Players who are level share a place.
        number: scorers.filter((other) => other.goals > goals).length + 1,
        badge: <Crest name={team.name} size={22} />,
        name,
        detail: team.name,
      })}
    />
  );
}
