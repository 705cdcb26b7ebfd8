import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isAppKept, keepApp } from '../helpers/Device/keptApp.helper';
import useOnline from '../hooks/Common/useOnline';
import useLaterScreens from './useLaterScreens';

const QUIET_MS = 300;

function WhenQuiet({ onQuiet }) {
  const isBusy = useIsFetching() > 0;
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
