import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import QuestionDialog from '../components/Common/Shell/QuestionDialog';
import { ROUTES } from '../constants/routes.constants';
import { navigatorTheme } from '../theme/libraries';
import BackgroundWork from './BackgroundWork';
import HomeTabs from './HomeTabs';
import linking from './linking';
import RestOfApp from './RestOfApp';
import { STACK_ROUTES } from './routes';
import RouteScreen from './RouteScreen';

const Stack = createNativeStackNavigator();
const BROWSER_TITLE = { formatter: () => 'Golf Community' };

SplashScreen.preventAutoHideAsync();

export default function AppNavigator() {
  return (
    <NavigationContainer
      theme={navigatorTheme}
      linking={linking}
      documentTitle={BROWSER_TITLE}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.TABS} component={HomeTabs} />
        {STACK_ROUTES.map((row) => (
          <Stack.Screen key={row.name} name={row.name} getId={row.getId} options={row.options}>
            {(screen) => <RouteScreen row={row} {...screen} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      <BackgroundWork />
      <RestOfApp />
      <QuestionDialog />
    </NavigationContainer>
  );
}
