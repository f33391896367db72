import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api';
import { CrashGuard } from './components/CrashGuard';
import { KeyboardProvider } from './components/keyboard';
import { ConfirmHost } from './components/overlays/confirm';
import { ToastHost } from './components/overlays/toast';
import { SyncMessages } from './components/overlays/SyncMessages';
import { AppStack } from './navigation/AppStack';
import { useRuntime } from './runtime';
import { usePreferences } from './store/preferences';
import { useSession } from './store/session';
import { COLUMN_WIDTH, themedStyles, useTheme } from './theme';
import { paintWindow } from './theme/paintWindow';
import { Themed } from './theme/Themed';

export function App(): ReactElement {
  useRuntime();
  const { theme, accent, font } = usePreferences();
  const status = useSession((session) => session.status);
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Themed theme={theme} accent={accent} font={font} signIn={status === 'signed-out'}>
            {status !== 'loading' && <Frame />}
          </Themed>
        </KeyboardProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

function Frame(): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  useEffect(() => paintWindow(theme), [theme]);
  return (
    <View style={styles.window}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <View style={styles.column}>
        <CrashGuard>
          <AppStack />
        </CrashGuard>
        <SyncMessages />
        <ToastHost />
        <ConfirmHost />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
