import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import useSession from './useSession';

/** Gives `requireSignIn(then)`, which runs `then(user)` now, or on coming back signed in from the sign-in screen. */
export default function useRequireSignIn() {
  const navigation = useNavigation();
  const { user } = useSession();
  const waiting = useRef(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const then = waiting.current;
        waiting.current = null;
        if (user) then?.(user);
      }),
    [navigation, user],
  );

  return (then) => {
    if (user) return then(user);
    waiting.current = then;
    navigation.navigate(ROUTES.SIGN_IN);
  };
}
