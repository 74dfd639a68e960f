import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from './announce';

/** A browser speaks whatever has the role of an alert when it appears. A phone has to be told. */
export function useSpokenAlert(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') announce(text);
  }, [text]);
}
