import type { ContactWriter } from "@/services/contactWriter"

export function createContactWriter(): ContactWriter {
  throw new Error("Not implemented")
}
