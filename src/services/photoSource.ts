export interface PhotoSource {}
