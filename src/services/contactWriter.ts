export interface ContactWriter {}
