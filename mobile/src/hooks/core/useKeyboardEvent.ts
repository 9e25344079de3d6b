import { useEffect, useEffectEvent } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

type KeyboardEventName = Parameters<typeof KeyboardEvents.addListener>[0];

export function useKeyboardEvent(eventName: KeyboardEventName, onEvent: () => void): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener(eventName, () => handleEvent());
    return () => subscription.remove();
  }, [eventName]);
}
