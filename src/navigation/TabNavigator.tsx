import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';

import {usePushNavigation} from '../hooks/usePushNavigation';
import {useRecording} from '../hooks/useRecording';
import {useTimeZoneSync} from '../hooks/useTimeZoneSync';
import {TabBar} from './TabBar';
import {CommunityStack} from './tabs/CommunityStack';
import {HistoryStack} from './tabs/HistoryStack';
import {HomeStack} from './tabs/HomeStack';
import {PlansStack} from './tabs/PlansStack';
import {RoutesStack} from './tabs/RoutesStack';
import type {RootScreenProps, TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator({navigation}: RootScreenProps<'Tabs'>) {
  const hasInterruptedRecording = useRecording(snapshot => snapshot.status === 'interrupted');
  useTimeZoneSync();
  usePushNavigation();

  useEffect(() => {
    if (hasInterruptedRecording) {
      navigation.navigate('Recording');
    }
  }, [navigation, hasInterruptedRecording]);

  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="HistoryTab" component={HistoryStack} />
      <Tabs.Screen name="RoutesTab" component={RoutesStack} />
      <Tabs.Screen name="PlansTab" component={PlansStack} />
      <Tabs.Screen name="CommunityTab" component={CommunityStack} />
    </Tabs.Navigator>
  );
}
