import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import CapsuleTabBar from '../components/Common/Shell/CapsuleTabBar';
import { ROUTES } from '../constants/routes.constants';
import useSession from '../hooks/Account/useSession';
import { TAB_ROUTES } from './routes';
import RouteScreen from './RouteScreen';

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  const { user, visitor } = useSession();
  const [firstTab] = useState(user || visitor ? ROUTES.SCORE : ROUTES.COURSES);

  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <CapsuleTabBar {...bar} />}
    >
      {TAB_ROUTES.map((row) => (
        <Tabs.Screen key={row.name} name={row.name} options={{ icon: row.icon }}>
          {(screen) => <RouteScreen row={row} {...screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
