import { useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { ROUTES } from '../constants/routes.constants';
import { isAppKept, keepApp } from '../helpers/Device/keptApp.helper';
import useOnline from '../hooks/Common/useOnline';
import useLaterScreens from './useLaterScreens';

const QUIET_MS = 300;

function WhenQuiet({ onQuiet }) {
  const navigation = useNavigation();
  const watchRoute = useCallback((onChange) => navigation.addListener('state', onChange), [navigation]);
  // A pass is only the way to the first screen.
  const isOpeningPass = useSyncExternalStore(watchRoute, () => navigation.getCurrentRoute()?.name === ROUTES.PASS);
  const isBusy = useIsFetching() > 0 || isOpeningPass;
  useEffect(() => {
    if (isBusy) return;
    const timer = setTimeout(onQuiet, QUIET_MS);
    return () => clearTimeout(timer);
  }, [isBusy, onQuiet]);
  return null;
}

function FetchAndKeep() {
  const { componentOf } = useLaterScreens();
  const online = useOnline();
  useEffect(() => {
    if (componentOf && online) keepApp();
  }, [componentOf, online]);
  return null;
}

/** A browser fetches and keeps the rest of the app while it has a signal, once its first screen has what it needs. */
export default function RestOfApp() {
  const [isDue, setIsDue] = useState(isAppKept);
  return isDue ? <FetchAndKeep /> : <WhenQuiet onQuiet={() => setIsDue(true)} />;
}
