import type { Services } from "@/services"

export function registerBackgroundHandlers(_services: Services) {}
