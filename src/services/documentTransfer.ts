export interface DocumentTransfer {}
