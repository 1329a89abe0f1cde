import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {RecoveryScreen} from '../components/ErrorBoundary';
import {ServicesContext, useRuntime} from '../core/contexts';
import {isProfileComplete} from '../domain/athlete';
import {AthleteContext} from '../hooks/useAthlete';
import {usePreferences} from '../hooks/usePreferences';
import {useCurrentUserQuery} from '../queries/users';
import {PermissionsScreen} from '../screens/Onboarding/PermissionsScreen';
import {ProfileSetupScreen} from '../screens/Onboarding/ProfileSetupScreen';
import {useTheme} from '../theme/useTheme';
import {accountScreens} from './groups/accountScreens';
import {authScreens} from './groups/authScreens';
import {challengeScreens} from './groups/challengeScreens';
import {communityScreens} from './groups/communityScreens';
import {connectionScreens} from './groups/connectionScreens';
import {importScreens} from './groups/importScreens';
import {planScreens} from './groups/planScreens';
import {premiumScreens} from './groups/premiumScreens';
import {recordingScreens} from './groups/recordingScreens';
import {routeScreens} from './groups/routeScreens';
import {workoutScreens} from './groups/workoutScreens';
import {linking} from './linking';
import {RootStack, STACK_OPTIONS} from './RootStack';
import {TabNavigator} from './TabNavigator';

interface StackContainerProps {
  children: ReactNode;
  linking?: typeof linking;
  initialRouteName?: 'Goal';
}

function StackContainer({children, initialRouteName, ...props}: StackContainerProps) {
  const {isDark} = useTheme();
  return (
    <NavigationContainer
      {...props}
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{enabled: false}}>
      <RootStack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_OPTIONS}>
        {children}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

/** Each stage has its own container, so a deep link that launched the app opens after sign-in. */
function SignedInNavigator() {
  const user = useCurrentUserQuery().data;
  const [{hasSeenPermissions, isGoalPending}] = usePreferences();

  if (!user || !isProfileComplete(user)) {
    return (
      <StackContainer key="profile">
        <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </StackContainer>
    );
  }
  if (!hasSeenPermissions) {
    return (
      <StackContainer key="permissions">
        <RootStack.Screen name="Permissions" component={PermissionsScreen} />
      </StackContainer>
    );
  }
  return (
    <AthleteContext value={user}>
      <StackContainer linking={linking} initialRouteName={isGoalPending ? 'Goal' : undefined}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen name="Permissions" component={PermissionsScreen} />
        {recordingScreens}
        {workoutScreens}
        {accountScreens}
        {routeScreens}
        {premiumScreens}
        {planScreens}
        {connectionScreens}
        {importScreens}
        {communityScreens}
        {challengeScreens}
      </StackContainer>
    </AthleteContext>
  );
}

export function RootNavigator() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const state = useStore(runtime.store);
  const isStarting = state.status === 'starting';

  useEffect(() => {
    if (!isStarting) {
      runtime.adapters.display.hideLaunchScreen();
    }
  }, [runtime, isStarting]);

  switch (state.status) {
    case 'starting':
      return null;
    case 'failed':
      return (
        <RecoveryScreen
          message={t('errors.startFailed')}
          onRetry={() => runtime.loadServices()}
          onSignOut={() => runtime.auth.signOut()}
        />
      );
    case 'signedOut':
      return <StackContainer>{authScreens}</StackContainer>;
    case 'signedIn':
      return (
        <ServicesContext key={state.services.userId} value={state.services}>
          <QueryClientProvider client={state.services.queryClient}>
            <SignedInNavigator />
          </QueryClientProvider>
        </ServicesContext>
      );
  }
}
