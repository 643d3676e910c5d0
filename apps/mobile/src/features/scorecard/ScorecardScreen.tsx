import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '../../ui/Disclaimer';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { DateChip } from './DateChip';
import { DayScorecard } from './DayScorecard';
import { HistoryList } from './HistoryList';
import { MarketLinePicker } from './MarketLinePicker';
import { PeriodPicker } from './PeriodPicker';
import { type Period, rangeOf } from './period';
import { type MarketLine, useYesterday } from './queries';

export function ScorecardScreen(): ReactElement {
  const { t } = useTranslation('record');
  const yesterday = useYesterday();
  const [section, setSection] = useState<'day' | 'history'>('day');
  const [marketLine, setMarketLine] = useState<MarketLine>({ market: 'result', line: null });
  const [period, setPeriod] = useState<Period>(30);
  const [date = yesterday, setDate] = useState<string>();

  function openDay(day: string): void {
    setDate(day);
    setSection('day');
  }

  const toolbar = (
    <View style={layout.wrap}>
      <MarketLinePicker value={marketLine} onChange={setMarketLine} />
      {section === 'day' ? (
        <DateChip title={t('day')} date={date} max={yesterday} onChange={setDate} />
      ) : (
        <PeriodPicker value={period} yesterday={yesterday} onChange={setPeriod} />
      )}
    </View>
  );

  return (
    <Screen title={t('title')} footer={<Disclaimer />}>
      <View style={layout.toolbar}>
        <Segments
          options={[
            { value: 'day', label: t(date === yesterday ? 'yesterday' : 'day') },
            { value: 'history', label: t('history') },
          ]}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'day' ? (
        <DayScorecard
          toolbar={toolbar}
          marketLine={marketLine}
          date={date}
          onOpenHistory={() => setSection('history')}
        />
      ) : (
        <HistoryList
          toolbar={toolbar}
          marketLine={marketLine}
          range={rangeOf(period, yesterday)}
          onOpenDay={openDay}
        />
      )}
    </Screen>
  );
}
