import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { PreferenceSync } from '../features/account/PreferenceSync';
import { AnalysesScreen } from '../features/analyses/AnalysesScreen';
import { AnalysisInputScreen } from '../features/analyses/input/AnalysisInputScreen';
import { AnalysisResultScreen } from '../features/analyses/result/AnalysisResultScreen';
import { GetCreditsScreen } from '../features/credits/GetCreditsScreen';
import { FilterScreen } from '../features/filter/FilterScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { InfoScreen } from '../features/info/InfoScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import { LeagueScreen } from '../features/leagues/LeagueScreen';
import { MatchScreen } from '../features/match-detail/MatchScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { PurchaseRecovery } from '../features/plans/PurchaseRecovery';
import { ReminderSync } from '../features/reminders/ReminderSync';
import { ScorecardScreen } from '../features/scorecard/ScorecardScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { GoalCelebrations } from '../features/tracking/GoalCelebrations';
import { WidgetSync } from '../features/widget/WidgetSync';
import { useServices } from '../ports/services';
import { usePalette } from '../ui/theme';
import { CrashGuard } from './CrashGuard';
import { followLink } from './deep-links';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** A signed-in user's screens, and the work that goes on whichever of them is open. */
export function Navigator(): ReactElement {
  const { background } = usePalette();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const { links } = useServices();
  const container = useNavigationContainerRef<Routes>();
  useEffect(() => links.subscribe((url) => followLink(container, url)), [links, container]);

  return (
    <NavigationContainer
      ref={container}
      onReady={() => void links.initial().then((url) => followLink(container, url))}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <CrashGuard onLeave={() => navigation.popTo('Home')}>{children}</CrashGuard>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Match" component={MatchScreen} getId={({ params }) => params.matchId} />
        <Stack.Screen name="AnalysisInput" component={AnalysisInputScreen} />
        <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
        <Stack.Screen name="Analyses" component={AnalysesScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="League" component={LeagueScreen} />
        <Stack.Screen name="Scorecard" component={ScorecardScreen} />
        <Stack.Screen name="Filter" component={FilterScreen} />
        <Stack.Screen name="GetCredits" component={GetCreditsScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <PreferenceSync />
      <GoalCelebrations />
      <ReminderSync />
      <WidgetSync />
      <PurchaseRecovery />
    </NavigationContainer>
  );
}
