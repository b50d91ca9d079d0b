import type { RecordReader } from "@/lib/records/RecordReader"
import type { RecordWriter } from "@/lib/records/RecordWriter"

import type { Ack } from "./messages"

const METADATA_KEY = "watchAcks"

/** A capture whose acknowledgement was dropped is sent again, which puts it back at the front. */
export const MAX_ACK_COUNT = 100

/** Most recently received first. */
export async function listAcks(reader: RecordReader): Promise<Ack[]> {
  return JSON.parse((await reader.getMetadata(METADATA_KEY)) ?? "[]")
}

/** Call it in the transaction that stores the capture, so that neither exists without the other. */
export async function recordAck(writer: RecordWriter, { id, updatedAt }: Ack) {
  const acks = await listAcks(writer)
  const previousUpdatedAt = acks.find(ack => ack.id === id)?.updatedAt ?? updatedAt
  const nextAcks = [
    { id, updatedAt: Math.max(updatedAt, previousUpdatedAt) },
    ...acks.filter(ack => ack.id !== id),
  ]
  await writer.setMetadata(METADATA_KEY, JSON.stringify(nextAcks.slice(0, MAX_ACK_COUNT)))
}
