import type { MarketId } from '@fmp/contract/markets';
import { getHistory, getScorecard, type History, type Scorecard } from '@fmp/contract/record';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api';
import { localDate } from '../../i18n/format';
import { useNow } from '../../ui/use-now';
import { deviceTimeZone } from '../account/use-account';

export interface MarketLine {
  market: MarketId;
  line: number | null;
}

export interface DateRange {
  from: string;
  to: string;
}

export function lineQuery({ market, line }: MarketLine): {
  market: MarketId;
  line?: string;
  timeZone: string;
} {
  return { market, line: line?.toString(), timeZone: deviceTimeZone() };
}

export function useYesterday(): string {
  return localDate(useNow(), -1);
}

export function useScorecard(marketLine: MarketLine, date: string): UseQueryResult<Scorecard> {
  return useApiQuery(getScorecard, { query: { ...lineQuery(marketLine), date } });
}

export function useHistory(marketLine: MarketLine, range: DateRange): UseQueryResult<History> {
  return useApiQuery(getHistory, { query: { ...lineQuery(marketLine), ...range } });
}
