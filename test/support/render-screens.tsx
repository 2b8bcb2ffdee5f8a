import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { AlertToasts } from '@/app/shell/alert-toasts';
import { Look } from '@/app/shell/look';
import type { Runtime } from '@/app/start-runtime';

const Stack = createNativeStackNavigator();
const running: Runtime[] = [];

afterEach(() => running.splice(0).forEach((runtime) => runtime.stop()));

/** Draws the first of some screens, by route name, over a started app. The app stops after the test. */
export async function renderScreens(runtime: Runtime, screens, params?: object) {
  running.push(runtime);
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={runtime.store}>
      <Look>
        <AlertToasts />
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.keys(screens).map((name, index) => (
              <Stack.Screen
                key={name}
                name={name}
                component={screens[name]}
                initialParams={index === 0 ? params : undefined}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </Look>
    </Provider>,
  );
  await act(async () => undefined);
  return { navigation };
}
