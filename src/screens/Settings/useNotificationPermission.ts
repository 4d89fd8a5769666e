import { useCallback, useEffect, useState } from 'react';
import { useOnForeground, useServices } from '../../hooks';
import type { PermissionState } from '../../services';

/** Reads the permission again on foreground, when the user may have changed it in system settings. */
export function useNotificationPermission() {
  const { reminders } = useServices();
  const [permissionState, setPermissionState] = useState<PermissionState>('undetermined');

  const refreshState = useCallback(() => {
    reminders.getPermissionState().then(setPermissionState);
  }, [reminders]);
  useEffect(refreshState, [refreshState]);
  useOnForeground(refreshState);

  async function requestPermission() {
    setPermissionState(await reminders.requestPermission());
  }

  return { isDenied: permissionState === 'denied', requestPermission };
}
