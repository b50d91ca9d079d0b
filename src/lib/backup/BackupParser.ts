import { JSONParser, TokenType, type ParsedTokenInfo } from "@streamparser/json"

import { TABLE_NAMES } from "@/lib/records/tables"

import { decodeImage, type BackupImage } from "./decodeImage"
import { InvalidBackupError, NewerBackupError } from "./errors"
import { BYTES_PER_MB, LIMITS, SCHEMA_VERSION } from "./format"

/** Everything but the images. The values are not validated yet. */
export type ParsedBackup = {
  exportedAt: unknown
  settings: unknown
  entriesByTable: Map<string, unknown[]>
}

const VALUE_KEYS = ["schemaVersion", "exportedAt", "settings"]
const COLLECTION_KEYS: string[] = [...TABLE_NAMES, "images"]

/**
 * The parser drops U+FEFF at the start of each piece of text that it decodes. A buffer larger than
 * any text field makes the field one piece.
 */
const STRING_BUFFER_BYTES = 64 * 1024

/** Parses a backup chunk by chunk. Enforces the limits as it goes, and keeps no image. */
export class BackupParser {
  private readonly jsonParser = new JSONParser({
    paths: [...VALUE_KEYS.map(key => `$.${key}`), ...COLLECTION_KEYS.map(key => `$.${key}.*`)],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  })
  private readonly values = new Map<string, unknown>()
  private readonly entriesByTable = new Map<string, unknown[]>()
  private readonly imageFileNames = new Set<string>()
  private readonly seenKeys = new Set<string>()
  private readonly completedImages: BackupImage[] = []
  /** The key of the root object that is being read. */
  private key = ""
  private depth = 0
  private previousToken: TokenType | null = null
  private entryByteCount = 0
  private textByteCount = 0
  /** A fault found before `schemaVersion`. In a file of a newer version it would be no fault. */
  private deferredError: unknown = null

  constructor() {
    this.jsonParser.onToken = token => this.handleToken(token)
    this.jsonParser.onValue = ({ key, value }) => {
      if (VALUE_KEYS.includes(this.key)) this.handleValue(value)
      else this.handleEntry(Number(key), value)
    }
  }

  /** Returns the images that `chunk` completed. */
  write(chunk: Uint8Array) {
    this.entryByteCount += chunk.length
    try {
      this.jsonParser.write(chunk)
    } catch (error) {
      if (error instanceof InvalidBackupError || error instanceof NewerBackupError) throw error
      throw new InvalidBackupError({ kind: "syntax" })
    }
    if (this.key !== "images") this.textByteCount += chunk.length
    this.checkSizes()
    return this.completedImages.splice(0)
  }

  end(): ParsedBackup {
    if (this.previousToken === null) throw new InvalidBackupError({ kind: "empty" })
    if (!this.jsonParser.isEnded) throw new InvalidBackupError({ kind: "truncated" })
    if (!this.values.has("schemaVersion")) throw new InvalidBackupError({ kind: "notBackup" })
    return {
      exportedAt: this.values.get("exportedAt"),
      settings: this.values.get("settings"),
      entriesByTable: this.entriesByTable,
    }
  }

  private checkSizes() {
    if (this.entryByteCount > LIMITS.entryMb * BYTES_PER_MB) {
      throw new InvalidBackupError(
        this.key === "images"
          ? { kind: "imageTooLarge", limit: LIMITS.imageMb }
          : { kind: "entryTooLarge", limit: LIMITS.entryMb }
      )
    }
    if (this.textByteCount > LIMITS.textMb * BYTES_PER_MB) {
      throw new InvalidBackupError({ kind: "textTooLarge", limit: LIMITS.textMb })
    }
  }

  private reportError(error: unknown) {
    if (this.values.has("schemaVersion")) throw error
    this.deferredError ??= error
  }

  private handleToken({ token, value }: ParsedTokenInfo) {
    if (this.previousToken === null && token !== TokenType.LEFT_BRACE) {
      throw new InvalidBackupError({ kind: "notBackup" })
    }
    if (this.depth === 1) {
      if (this.previousToken === TokenType.COLON) this.checkRootMember(token)
      else if (token === TokenType.STRING) this.key = String(value)
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1
    if (this.depth > LIMITS.nestingDepth) {
      throw new InvalidBackupError({ kind: "tooDeep", limit: LIMITS.nestingDepth })
    }
    if (this.depth <= 2) this.entryByteCount = 0
    this.previousToken = token
  }

  /** A collection of another type yields no entries, and would otherwise pass for an empty one. */
  private checkRootMember(firstToken: TokenType) {
    const { key } = this
    const isCollection = COLLECTION_KEYS.includes(key)
    if (!isCollection && !VALUE_KEYS.includes(key)) return
    if (this.seenKeys.has(key)) {
      this.reportError(new InvalidBackupError({ kind: "duplicate", path: key }))
    }
    this.seenKeys.add(key)
    if (isCollection && firstToken !== TokenType.LEFT_BRACKET && firstToken !== TokenType.NULL) {
      this.reportError(new InvalidBackupError({ kind: "invalidValue", path: key }))
    }
  }

  private handleValue(value: unknown) {
    this.values.set(this.key, value)
    if (this.key !== "schemaVersion") return
    if (typeof value === "number" && value > SCHEMA_VERSION) throw new NewerBackupError(value)
    if (value !== SCHEMA_VERSION) {
      throw new InvalidBackupError({ kind: "invalidValue", path: this.key })
    }
    if (this.deferredError) throw this.deferredError
  }

  private handleEntry(index: number, entry: unknown) {
    const limit = this.key === "people" ? LIMITS.personCount : LIMITS.entryCount
    if (index >= limit) {
      throw new InvalidBackupError({ kind: "tooManyEntries", path: this.key, limit })
    }
    if (this.deferredError) return
    if (this.key === "images") return this.handleImage(entry, `images[${index}]`)
    const entries = this.entriesByTable.get(this.key) ?? []
    entries.push(entry)
    this.entriesByTable.set(this.key, entries)
  }

  private handleImage(entry: unknown, path: string) {
    try {
      const image = decodeImage(entry, path)
      if (this.imageFileNames.has(image.fileName)) {
        throw new InvalidBackupError({ kind: "duplicate", path: `${path}.fileName` })
      }
      this.imageFileNames.add(image.fileName)
      this.completedImages.push(image)
    } catch (error) {
      this.reportError(error)
    }
  }
}
