export interface ScreenProtector {}
