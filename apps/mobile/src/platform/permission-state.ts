/** After `denied` the system can prompt again. After `blocked` only its settings can grant. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';

interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

/** Converts the permission response that every Expo module returns. */
export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted' || status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}

export function isPermissionRefused(permission: PermissionState): boolean {
  return permission === 'denied' || permission === 'blocked';
}
