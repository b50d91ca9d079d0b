import type { PhotoSource } from "@/services/photoSource"

export class FakePhotoSource implements PhotoSource {}
