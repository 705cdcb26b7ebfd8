import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import CapsuleTabBar from '../components/Common/Shell/CapsuleTabBar';
import { ROUTES } from '../constants/routes.constants';
import useSession from '../hooks/Account/useSession';
import { TAB_ROUTES } from './routes';
import RouteScreen from './RouteScreen';

const Tabs = createBottomTabNavigator();

/** A pass replaces the tabs as it opens, so the tab beneath its link neither draws nor fetches unless it is closed. */
function useIsTabNeeded() {
  const isUnderPass = useNavigationState(({ routes }) => routes.at(-1).name === ROUTES.PASS);
  const [isNeeded, setNeeded] = useState(!isUnderPass);
  if (!isNeeded && !isUnderPass) setNeeded(true);
  return isNeeded;
}

export default function HomeTabs() {
  const { user, visitor } = useSession();
  const [firstTab] = useState(user || visitor ? ROUTES.SCORE : ROUTES.COURSES);
  const isNeeded = useIsTabNeeded();

  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <CapsuleTabBar {...bar} />}
    >
      {TAB_ROUTES.map((row) => (
        <Tabs.Screen key={row.name} name={row.name} options={{ icon: row.icon }}>
          {(screen) => isNeeded && <RouteScreen row={row} {...screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
