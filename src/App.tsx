import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ConfirmationProvider} from './components/ConfirmDialog';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastHost} from './components/ToastHost';
import {RuntimeContext} from './core/contexts';
import {RootNavigator} from './navigation/RootNavigator';
import type {PlatformAdapters} from './platform/adapters';
import {getAppRuntime} from './runtime/AppRuntime';
import {BRAND_COLORS} from './theme/colors';
import {DarkThemeContext} from './theme/useTheme';

export function App({adapters}: {adapters: PlatformAdapters}) {
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <RuntimeContext value={getAppRuntime(adapters)}>
          <DarkThemeContext value={isDark}>
            <ErrorBoundary>
              <ConfirmationProvider>
                <RootNavigator />
              </ConfirmationProvider>
            </ErrorBoundary>
            <ToastHost />
          </DarkThemeContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: BRAND_COLORS.ink},
});
