export interface Authenticator {}
