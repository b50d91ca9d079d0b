import { insertPeople, type NewPerson } from "@/lib/people/addPeople"
import { saveEntitlement } from "@/lib/purchase/entitlement"
import { readRecords, writeRecords } from "@/lib/records/access"
import type { Person, RecordLists, TableName } from "@/lib/records/types"
import type { Services } from "@/services"

/** Stores people, whatever the free limit. */
export function seedPeople(services: Services, newPeople: NewPerson[]) {
  return writeRecords(services, writer => insertPeople(services, writer, newPeople))
}

export async function seedPerson(services: Services, newPerson: NewPerson) {
  const [person] = await seedPeople(services, [newPerson])
  return person as Person
}

export function seedRecords(services: Services, lists: Partial<RecordLists>) {
  return writeRecords(services, writer => writer.putAll(lists))
}

/** Stores the entitlement of a user who has paid. */
export function seedPurchase(services: Services) {
  return saveEntitlement(services, { unlimited: true, purchasedAt: 0, receiptRef: "seed" })
}

/** Reads from the database, not from the store. */
export function listStored<Table extends TableName>(services: Services, table: Table) {
  return readRecords(services, reader => reader.list(table))
}

export async function listStoredNames(services: Services) {
  return (await listStored(services, "people")).map(person => person.name)
}
