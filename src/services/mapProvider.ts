export interface MapProvider {}
