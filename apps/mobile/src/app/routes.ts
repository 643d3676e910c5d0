import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What sent the user to Plans, which says so at its top. */
export type UpgradeReason =
  | 'premiumMarket'
  | 'vipMarket'
  | 'engine'
  | 'dailyLimit'
  | 'tracking'
  | 'info'
  | 'commentary'
  | 'filter'
  | 'widget';

export type Routes = {
  Home: undefined;
  Match: { matchId: string };
  /** Without a match, the user types one in whole. */
  AnalysisInput: { matchId: string } | undefined;
  AnalysisResult: { analysisId: string };
  Analyses: undefined;
  Info: { matchId: string };
  Insights: { matchId: string };
  League: { leagueId: string };
  Scorecard: undefined;
  Filter: undefined;
  GetCredits: undefined;
  Plans: { reason: UpgradeReason } | undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
