import type { RecordReader } from "@/lib/records/RecordReader"
import type { RecordWriter } from "@/lib/records/RecordWriter"

type InvalidMessage = { payload: string; reason: string; receivedAt: number }

const METADATA_KEY = "invalidWatchMessages"

/** An invalid message is never acknowledged, so the watch still has those beyond this count. */
export const MAX_INVALID_MESSAGE_COUNT = 20

/** Most recently received first. */
export async function listInvalidMessages(reader: RecordReader): Promise<InvalidMessage[]> {
  return JSON.parse((await reader.getMetadata(METADATA_KEY)) ?? "[]")
}

export async function storeInvalidMessage(writer: RecordWriter, message: InvalidMessage) {
  const messages = await listInvalidMessages(writer)
  const nextMessages = [message, ...messages.filter(other => other.payload !== message.payload)]
  const json = JSON.stringify(nextMessages.slice(0, MAX_INVALID_MESSAGE_COUNT))
  await writer.setMetadata(METADATA_KEY, json)
}

/** A payload can contain a name, so deleting all data must delete these too. */
export function clearInvalidMessages(writer: RecordWriter) {
  return writer.setMetadata(METADATA_KEY, null)
}
