export interface CameraProvider {}
