import { useEffect } from 'react';
import { Platform } from 'react-native';
import useOnline from '../hooks/useOnline';
import useSession from '../hooks/useSession';
import background from './background';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import { preloadCode } from './screenCode';
import useLazyComponent from './useLazyComponent';

function Worker({ row }) {
  const { Component } = useLazyComponent(row);
  return Component ? <Component /> : null;
}

export default function AfterFirstPaint() {
  const { user } = useSession();
  const online = useOnline();

  useEffect(() => {
    // A phone already holds every screen. A browser has to fetch them while it can.
    if (online && Platform.OS === 'web') preloadCode([...TAB_ROUTES, ...STACK_ROUTES]);
  }, [online]);

  return user && background.map((row, position) => <Worker key={`${user.id}:${position}`} row={row} />);
}
