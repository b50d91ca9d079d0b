import { updatePerson } from "@/lib/people/updatePerson"
import type { Services } from "@/services"

import type { PictureField, PictureTarget } from "./pictures"

export function createPersonTarget(
  services: Services,
  personId: string,
  field: PictureField
): PictureTarget {
  return {
    ownerId: personId,
    assign: fileName => updatePerson(services, personId, { [field]: fileName }),
  }
}
