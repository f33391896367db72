import type { Region } from '@newsletter/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Calendar: { day?: string } | undefined;
  Notices: undefined;
  Family: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  FamilySetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Children: { firstRun?: boolean } | undefined;
  ChildForm: { childId?: string } | undefined;
  /** With a notice's id, it opens the draft that the server refused or that retakes it. */
  Scan: { noticeId?: string } | undefined;
  Review: { noticeId: string };
  NoticePages: { noticeId: string; page?: number; region?: Region };
  EntryDetail: { entryId: string };
  EntryForm: { entryId?: string; day?: string } | undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
