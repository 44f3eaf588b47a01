import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';

const UPDATE_INTERVAL_MS = 60_000;

/** The time, updated every minute and on returning to the foreground. */
export function useCurrentTime(): Date {
  const services = useServices();
  const [currentTime, setCurrentTime] = useState(() => services.getCurrentTime());
  useEffect(() => {
    const updateTime = () => setCurrentTime(services.getCurrentTime());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const listener = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [services]);
  return currentTime;
}
