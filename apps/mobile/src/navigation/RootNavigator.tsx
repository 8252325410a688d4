import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { BatchReviewScreen } from '@/screens/batchReview/BatchReviewScreen';
import { CaptureScreen } from '@/screens/capture/CaptureScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { EditExpenseScreen } from '@/screens/editExpense/EditExpenseScreen';
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { EditNoteScreen } from '@/screens/note/EditNoteScreen';
import { NoteScreen } from '@/screens/note/NoteScreen';
import { PhotoScreen } from '@/screens/photo/PhotoScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import { ResultScreen } from '@/screens/result/ResultScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';
import { useRuntime } from '@/state/RuntimeContext';
import { useColors } from '@/theme/useColors';
import { listFormDrafts } from '@/workflows/formDrafts';
import { getInitialState } from './initialState';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useIncomingShares } from './useIncomingShares';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** From iOS 26 a swipe anywhere goes back by default, so panning the photo would close it. */
const PHOTO_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false } as const;

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Expenses" component={ExpensesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const runtime = useRuntime();
  const initialState = getInitialState(listFormDrafts(runtime), runtime.recoveredCardId);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useIncomingShares(isReady ? navigationRef : null);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={PHOTO_OPTIONS} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="EditExpense" component={EditExpenseScreen} />
          <Stack.Screen name="EditNote" component={EditNoteScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
