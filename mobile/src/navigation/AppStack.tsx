import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { PRODUCT_NAME } from '../lib/productName';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { EntryDetailScreen } from '../screens/calendar/EntryDetailScreen';
import { EntryFormScreen } from '../screens/calendar/EntryFormScreen';
import { ChildFormScreen } from '../screens/family/ChildFormScreen';
import { ChildrenScreen } from '../screens/family/ChildrenScreen';
import { FamilySetupScreen } from '../screens/family/FamilySetupScreen';
import { NoticePagesScreen } from '../screens/notices/NoticePagesScreen';
import { ReviewScreen } from '../screens/notices/ReviewScreen';
import { ScanScreen } from '../screens/notices/ScanScreen';
import { currentRecords, currentSyncStatus } from '../store/records';
import { useSession } from '../store/session';
import { useTheme } from '../theme';
import { links } from './links';
import { navigationRef } from './navigationRef';
import { placeBeforeReload, rememberPlace } from './place';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// Not `presentation: 'modal'`: iOS would draw that above the app's own dialogs and toasts.
const TASK = { animation: 'slide_from_bottom' } as const;
const DOCUMENT_TITLE = { formatter: () => PRODUCT_NAME };

type Stage = 'signed-out' | 'no-family' | 'in-family';

/** Creating or joining a family leads to Children if it has none, and otherwise to Home. */
function useChildrenFirst(stage: Stage): void {
  const previous = useRef(stage);
  useEffect(() => {
    const hasEntered = previous.current === 'no-family' && stage === 'in-family';
    previous.current = stage;
    if (hasEntered && currentSyncStatus().loaded && currentRecords().children().length === 0) {
      navigationRef.navigate('Children', { firstRun: true });
    }
  }, [stage]);
}

export function AppStack(): ReactElement {
  const { colors, dark } = useTheme();
  const familyId = useSession(({ user }) => user?.familyId);
  const stage: Stage = familyId === undefined ? 'signed-out' : familyId === null ? 'no-family' : 'in-family';
  const theme = useMemo(
    () => ({ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background: colors.page } }),
    [colors, dark],
  );
  const [initialState] = useState(placeBeforeReload);
  useChildrenFirst(stage);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={links}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
      onStateChange={rememberPlace}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'signed-out' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {stage === 'no-family' && <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />}
        {familyId && (
          <Stack.Group navigationKey={familyId}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Children" component={ChildrenScreen} />
            <Stack.Screen name="ChildForm" component={ChildFormScreen} options={TASK} />
            <Stack.Screen name="Scan" component={ScanScreen} options={TASK} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="NoticePages" component={NoticePagesScreen} options={TASK} />
            <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
            <Stack.Screen name="EntryForm" component={EntryFormScreen} options={TASK} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
