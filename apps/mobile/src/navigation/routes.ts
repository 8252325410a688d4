import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Capture: undefined;
  History: undefined;
  Expenses: { monthKey: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Result: { captureId: string };
  BatchReview: undefined;
  Photo: { captureId: string; pageId?: string } | { imagePath: string };
  Chat: { captureId: string };
  Note: { noteId: string };
  EditNote: { noteId: string };
  /** Without `expenseId`, adds an expense by hand. */
  EditExpense: { expenseId?: string };
  /** Starts with the period of `monthKey`. */
  Report: { monthKey: string };
  Upgrade: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
