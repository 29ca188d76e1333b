import { NavigationContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';

import { useServices } from '@context/ServicesContext';
import { logUnexpectedError } from '@services/errors';

import { useToast } from './useToast';

/**
 * Wraps an asynchronous user action as `{ runAction(input, { onSuccess, onError }), isRunning }`.
 * A failure is shown in a toast unless `onError` is given.
 *
 * A double tap runs the action once: the second tap finds it running, or its screen already left.
 */
export function useAction(performAction) {
  const services = useServices();
  const navigation = use(NavigationContext);
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(input, { onSuccess, onError = showError } = {}) {
    if (isRunningRef.current || navigation?.isFocused() === false) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      const result = await performAction(input);
      await onSuccess?.(result);
    } catch (error) {
      logUnexpectedError(services, 'user action failed', error);
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
