import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@api/queryClient';
import { watchKeptAccounts } from '@api/services/keptAccounts';
import { ConfirmSheet } from '@components/ConfirmSheet';
import { EmergencySheet } from '@components/EmergencySheet';
import { ToastHost } from '@components/ToastHost';
import { ErrorBoundary } from '@components/ui';
import { RootNavigator } from '@navigation/RootNavigator';
import { SignInLink } from '@screens/auth/SignInLink';
import { watchConnection } from '@store/connection';
import { restoreSession } from '@store/session';
import { themedStyles, useIsDark } from '@theme/index';

export default function App(): ReactElement {
  const styles = useStyles();
  useEffect(watchKeptAccounts, []);
  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <View style={styles.page}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <SignInLink />
          <ToastHost />
          <ConfirmSheet />
          <EmergencySheet />
        </View>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
