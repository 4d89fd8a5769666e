import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { DocumentCategory, LocalDate, MeasurementSite, TherapyKind } from '../diary';

/** Screens below the tab bar. Every tab's stack has all of them, so Back returns to where the user came from. */
export type TabScreenParams = {
  Dashboard: undefined;
  Calendar: undefined;
  Therapy: { kind?: TherapyKind } | undefined;
  Documents: undefined;
  Insights: undefined;
  DayDetail: { date: LocalDate };
  Weight: undefined;
  Measurements: undefined;
  Checklist: undefined;
};

export type TabName = 'TodayTab' | 'CalendarTab' | 'TherapyTab' | 'DocumentsTab' | 'InsightsTab';
export type TabParams = Record<TabName, NavigatorScreenParams<TabScreenParams> | undefined>;

/** Screens that a free user reaches only through the paywall. */
export type PremiumScreenParams = {
  Report: undefined;
  EarlyWarnings: undefined;
  BodyMap: undefined;
  TriggerRadar: undefined;
  Gaps: undefined;
  Prescriptions: undefined;
  Photos: undefined;
  MonthReview: undefined;
};

/** Where the user continues after a purchase. */
export type PaywallDestination = keyof PremiumScreenParams | 'DocumentEditor';

/** Screens that cover the tab bar. */
export type MainScreenParams = PremiumScreenParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  QuickLog: { date: LocalDate };
  SessionEditor: { sessionId?: string; date?: LocalDate; kind?: TherapyKind } | undefined;
  WeightEditor: { weightId?: string } | undefined;
  MeasurementEditor: { measurementId?: string; site?: MeasurementSite } | undefined;
  DocumentEditor: { documentId?: string; category?: DocumentCategory } | undefined;
  DocumentViewer: { documentId: string };
  PrescriptionEditor: { prescriptionId?: string; documentId?: string } | undefined;
  PhotoEditor: { photoId?: string } | undefined;
  PhotoComparison: { photoIds: [string, string] };
  Paywall: { destination?: PaywallDestination } | undefined;
  Settings: undefined;
  ProfileEditor: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type SetupScreenParams = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Restore: undefined;
};

export type RecoveryScreenParams = {
  Recovery: undefined;
  Restore: undefined;
};

type ScreenParams = TabScreenParams & TabParams & MainScreenParams & SetupScreenParams & RecoveryScreenParams;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every screen.
    interface RootParamList extends ScreenParams {}
  }
}
