export interface WatchChannel {}
