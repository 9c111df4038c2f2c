import { StackActions, useNavigation } from '@react-navigation/native';

const SIGN_IN_ROUTE_NAMES: string[] = ['Welcome', 'SignIn', 'VerifyCode'];

/** Returns a function that goes back to the screen that opened sign-in, or on to the tabs. */
export function useExitSignIn(): () => void {
  const navigation = useNavigation();

  return () => {
    const routes = navigation.getState()?.routes ?? [];
    const firstIndex = routes.findIndex(({ name }) => SIGN_IN_ROUTE_NAMES.includes(name));
    if (firstIndex === 0) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    } else if (firstIndex > 0) {
      navigation.dispatch(StackActions.pop(routes.length - firstIndex));
    }
  };
}
