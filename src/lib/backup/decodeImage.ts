import { isPlainObject } from "es-toolkit/predicate/isPlainObject"

import { InvalidBackupError } from "./errors"
import { BYTES_PER_MB, LIMITS } from "./format"

export type BackupImage = { fileName: string; base64: string }

/** The first bytes of every PNG file, in base64. */
const PNG_PREFIX = "iVBORw0KGg"

export function getImageExtension({ base64 }: BackupImage) {
  return base64.startsWith(PNG_PREFIX) ? "png" : "jpg"
}

/** Validates one entry of `images`. `path` is its position in the file. */
export function decodeImage(entry: unknown, path: string): BackupImage {
  if (!isPlainObject(entry)) throw new InvalidBackupError({ kind: "invalidValue", path })
  const { fileName, base64 } = entry
  if (typeof fileName !== "string" || fileName === "") {
    throw new InvalidBackupError({ kind: "invalidValue", path: `${path}.fileName` })
  }
  if (typeof base64 !== "string") throw new InvalidBackupError({ kind: "invalidImage", path })

  const digits = base64.slice(0, -2) + base64.slice(-2).replace(/=+$/, "")
  if (Math.floor(digits.length * 0.75) > LIMITS.imageMb * BYTES_PER_MB) {
    throw new InvalidBackupError({ kind: "imageTooLarge", limit: LIMITS.imageMb })
  }
  if (base64.length % 4 !== 0 || /[^A-Za-z0-9+/]/.test(digits)) {
    throw new InvalidBackupError({ kind: "invalidImage", path })
  }
  return { fileName, base64 }
}
