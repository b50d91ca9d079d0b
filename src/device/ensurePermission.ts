import type { PermissionStatus } from "@/services/types"

type PermissionCall = () => Promise<{ status: PermissionStatus }>

/**
 * Calls `requestPermission` only when the permission is not granted. On Android every request
 * starts a system activity, which pauses the app and so shows the lock cover.
 */
export async function ensurePermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall
): Promise<PermissionStatus> {
  const { status } = await getPermission()
  return status === "granted" ? status : (await requestPermission()).status
}
