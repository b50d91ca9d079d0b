import type { LinkSource } from "@/services/linkSource"

import { Emitter } from "./Emitter"

export class FakeLinkSource implements LinkSource {
  initialUrl: string | null = null
  private readonly urls = new Emitter<string>()

  async getInitialUrl() {
    return this.initialUrl
  }

  subscribe(listener: (url: string) => void) {
    return this.urls.subscribe(listener)
  }

  openUrl(url: string) {
    this.urls.emit(url)
  }
}
