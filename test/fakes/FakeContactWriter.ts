import type { ContactWriter, NewContact } from "@/services/contactWriter"

import { FakePermission } from "./FakePermission"

export class FakeContactWriter implements ContactWriter {
  readonly permission = new FakePermission()
  readonly contacts: NewContact[] = []
  shouldFail = false

  requestPermission() {
    return this.permission.request()
  }

  async createContact(contact: NewContact) {
    if (this.shouldFail) throw new Error("The contact store rejected the contact")
    this.contacts.push(contact)
  }
}
