import {
  Contact,
  getPermissionsAsync,
  requestPermissionsAsync,
  type CreateContactRecord,
} from "expo-contacts"
import { Platform } from "react-native"

import type { ContactWriter, NewContact } from "@/services/contactWriter"

import { ensurePermission } from "./ensurePermission"

/** `birthday` is iOS only. Android keeps a birthday as a labelled date. */
function getBirthdayFields(birthday: NewContact["birthday"]): CreateContactRecord {
  if (!birthday) return {}
  return Platform.OS === "ios" ? { birthday } : { dates: [{ label: "birthday", date: birthday }] }
}

export function createContactWriter(): ContactWriter {
  return {
    requestPermission: () => ensurePermission(getPermissionsAsync, requestPermissionsAsync),
    async createContact({ birthday, imageUri, ...fields }) {
      await Contact.create({ ...fields, image: imageUri, ...getBirthdayFields(birthday) })
    },
  }
}
