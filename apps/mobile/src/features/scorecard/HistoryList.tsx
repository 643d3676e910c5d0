import type { History } from '@fmp/contract/record';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/Banner';
import { CardRow, type Position } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { QueryList } from '../../ui/QueryList';
import { Text } from '../../ui/Text';
import { AccuracyCard } from './AccuracyCard';
import { BandsCard } from './BandsCard';
import { type DateRange, type MarketLine, useHistory } from './queries';
import { useRecordWords } from './use-record-words';

interface DayProps extends Position {
  day: History['days'][number];
  onOpen: (date: string) => void;
}

function DayRow({ day, onOpen, ...position }: DayProps): ReactElement {
  const format = useFormat();
  const date = format.date(day.date);
  const tally = useRecordWords().hitsAndMisses(day);
  const share = format.share(day.hits / day.count);
  return (
    <CardRow
      {...position}
      spoken={[date, share, tally].join('. ')}
      onPress={() => onOpen(day.date)}
      after={<Text variant="strong">{share}</Text>}
    >
      <Text>{date}</Text>
      <Text variant="caption">{tally}</Text>
    </CardRow>
  );
}

interface Props {
  toolbar: ReactElement;
  marketLine: MarketLine;
  range: DateRange;
  onOpenDay: (date: string) => void;
}

export function HistoryList({ toolbar, marketLine, range, onOpenDay }: Props): ReactElement {
  const { t } = useTranslation('record');
  const query = useHistory(marketLine, range);
  const history = query.data;
  const newestFirst = history?.days.filter(({ count }) => count > 0).reverse() ?? [];

  return (
    <QueryList
      query={query}
      toolbar={toolbar}
      data={newestFirst}
      keyExtractor={({ date }) => date}
      renderItem={({ item, index }) => (
        <DayRow day={item} index={index} count={newestFirst.length} onOpen={onOpenDay} />
      )}
      header={
        history?.baseline && (
          <>
            {history.sample && <Banner icon="flask-outline" message={t('sample')} />}
            <AccuracyCard {...marketLine} days={history.days} baseline={history.baseline} />
            <BandsCard bands={history.bands} />
            <Text variant="heading" role="heading">
              {t('accuracy.days')}
            </Text>
          </>
        )
      }
      empty={
        <EmptyState icon="chart-line" title={t('emptyRange.title')} hint={t('emptyRange.hint')} />
      }
    />
  );
}
