export async function createBrowserBackupServices() {
  return {}
}
