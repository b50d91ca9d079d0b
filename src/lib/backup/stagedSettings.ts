import type { Services } from "@/services"

export async function applyStagedSettings(_services: Services) {}
