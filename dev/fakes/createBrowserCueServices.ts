export async function createBrowserCueServices() {
  return {}
}
