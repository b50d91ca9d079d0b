import { Contact, requestPermissionsAsync, type CreateContactRecord } from "expo-contacts"
import { Platform } from "react-native"

import type { ContactWriter, NewContact } from "@/services/contactWriter"

/** `birthday` is iOS only. Android keeps a birthday as a labelled date. */
function getBirthdayFields(birthday: NewContact["birthday"]): CreateContactRecord {
  if (!birthday) return {}
  return Platform.OS === "ios" ? { birthday } : { dates: [{ label: "birthday", date: birthday }] }
}

export function createContactWriter(): ContactWriter {
  return {
    requestPermission: async () => (await requestPermissionsAsync()).status,
    async createContact({ birthday, imageUri, ...fields }) {
      await Contact.create({ ...fields, image: imageUri, ...getBirthdayFields(birthday) })
    },
  }
}
