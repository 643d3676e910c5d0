import type { Scorecard } from '@fmp/contract/record';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryList } from '../../ui/QueryList';
import { Text } from '../../ui/Text';
import { EntryRow } from './EntryRow';
import { HitRate } from './HitRate';
import { type MarketLine, useScorecard } from './queries';
import { useRecordWords } from './use-record-words';

function Summary({ sample, entries }: Scorecard): ReactElement {
  const { t } = useTranslation('record');
  const words = useRecordWords();
  const hits = entries.filter(({ settled }) => settled === 'hit').length;
  const count = hits + entries.filter(({ settled }) => settled === 'miss').length;

  return (
    <>
      {sample && <Banner icon="flask-outline" message={t('sample')} />}
      {count > 0 && (
        <Card>
          <HitRate hits={hits} count={count}>
            <Text variant="strong">{words.hitsAndMisses({ hits, count })}</Text>
          </HitRate>
          <Text variant="caption">{t('method')}</Text>
        </Card>
      )}
    </>
  );
}

interface Props {
  toolbar: ReactElement;
  marketLine: MarketLine;
  date: string;
  onOpenHistory: () => void;
}

export function DayScorecard({ toolbar, marketLine, date, onOpenHistory }: Props): ReactElement {
  const { t } = useTranslation('record');
  const query = useScorecard(marketLine, date);
  const entries = query.data?.entries ?? [];

  return (
    <QueryList
      query={query}
      toolbar={toolbar}
      data={entries}
      keyExtractor={({ match }) => match.id}
      renderItem={({ item, index }) => (
        <EntryRow entry={item} market={marketLine.market} index={index} count={entries.length} />
      )}
      header={query.data && <Summary {...query.data} />}
      empty={
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('emptyDay.title')}
          hint={t('emptyDay.hint')}
          action={{ label: t('emptyDay.action'), onPress: onOpenHistory }}
        />
      }
    />
  );
}
