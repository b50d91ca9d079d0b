import type { ContactWriter } from "@/services/contactWriter"

export class FakeContactWriter implements ContactWriter {}
