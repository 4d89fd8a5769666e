export const TABS = [
  {
    name: 'TodayTab',
    firstScreen: 'Dashboard',
    labelKey: 'common.tabs.today',
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    name: 'CalendarTab',
    firstScreen: 'Calendar',
    labelKey: 'common.tabs.calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  {
    name: 'TherapyTab',
    firstScreen: 'Therapy',
    labelKey: 'common.tabs.therapy',
    icon: 'hand-heart-outline',
    activeIcon: 'hand-heart',
  },
  {
    name: 'DocumentsTab',
    firstScreen: 'Documents',
    labelKey: 'common.tabs.documents',
    icon: 'folder-outline',
    activeIcon: 'folder',
  },
  {
    name: 'InsightsTab',
    firstScreen: 'Insights',
    labelKey: 'common.tabs.insights',
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
  },
] as const;
