import { updatePerson } from "@/lib/people/updatePerson"
import type { Person } from "@/lib/records/types"
import type { Services } from "@/services"
import type { NewContact } from "@/services/contactWriter"

function buildContact({ imageStore }: Services, person: Person): NewContact {
  const { name, company, role, photoUri, birthdayMonth: month, birthdayDay: day } = person
  const [givenName = name, ...otherNames] = name.split(" ")
  return {
    givenName,
    familyName: otherNames.join(" ") || undefined,
    company: company ?? undefined,
    jobTitle: role ?? undefined,
    imageUri: photoUri ? imageStore.getUri(photoUri) : undefined,
    birthday: month && day ? { month, day } : undefined,
  }
}

/** Asks for permission on first use. Rejects only when no contact was created. */
export async function saveToContacts(services: Services, person: Person) {
  const { contactWriter } = services
  if ((await contactWriter.requestPermission()) !== "granted") return "denied"
  await contactWriter.createContact(buildContact(services, person))
  // Reporting this as a failure would invite a retry, which creates a duplicate.
  await updatePerson(services, person.id, { contactSaved: true }).catch((error: unknown) =>
    console.warn(`Failed to set contactSaved for personId ${person.id}`, error)
  )
  return "saved"
}
