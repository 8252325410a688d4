import type { ComponentType, Ref } from 'react';

import type { LocalDateTime, TextLine } from '@/api/generated';
import type { Rectangle, Size } from '@/domain/imageGeometry';

export type ImageFile = Size & { uri: string };

/** A temporary file in any format, possibly with an EXIF orientation. */
export type SourcePhoto = {
  uri: string;
  /** The id that the photo's capture gets, if the source has chosen one. */
  captureId?: string;
  /** The EXIF time of an imported photo. */
  takenAt?: LocalDateTime;
  /** Of a live frame: the clockwise rotation that aligns it with the preview if it is landscape. */
  landscapeRotationDegrees?: 90 | -90;
};

export type CameraHandle = { takePhoto: () => Promise<SourcePhoto> };

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  /** `frames` takes silent, smaller photos for live translation. */
  mode: 'photo' | 'frames';
  isTorchOn: boolean;
  /** From 0 to 1. */
  zoom: number;
  onReady: () => void;
  onError: () => void;
};

/** Fills its parent with a centered, aspect-fill preview. */
export type CameraView = ComponentType<CameraViewProps>;

export type ImagePicker = {
  /** Returns an empty array if the user cancels. */
  pickPhotos: () => Promise<SourcePhoto[]>;
  /** Returns null if the user cancels. */
  pickPhoto: () => Promise<SourcePhoto | null>;
  /** Opens the system's camera, which needs the camera permission. Null if the user cancels. */
  takePhoto: () => Promise<SourcePhoto | null>;
  /** Returns, once, the photo of a camera or picker behind which Android killed the app. */
  getPendingPhoto: () => Promise<SourcePhoto | null>;
};

export type RenderOptions = {
  /** In pixels of the upright source. */
  crop?: Rectangle;
  /** Clockwise. */
  rotationDegrees?: 90 | 180 | 270;
  /** Downscales a larger image; never upscales. */
  maxLongEdge?: number;
  /** From 0 to 1. The default is 0.8. */
  quality?: number;
};

export type ImageEditor = {
  measureImage: (uri: string) => Promise<Size>;
  /** Writes a temporary JPEG: upright and without metadata. */
  renderJpeg: (uri: string, options: RenderOptions) => Promise<ImageFile & { sourceSize: Size }>;
};

export type TextRecognizer = {
  /** False if the lines are too poor for the server to extract fields from. */
  isAccurate: boolean;
  /** `language` (ISO 639-1) selects the script on a platform that cannot detect it. */
  recognizeLines: (image: ImageFile, language?: string) => Promise<TextLine[]>;
  /** Returns one reading of `image` for each script's model, the default script's first. */
  recognizeAllScripts: (image: ImageFile) => Promise<TextLine[][]>;
};

export type BarcodeReader = {
  /** Returns the raw payload of each barcode in the image. */
  readBarcodes: (uri: string) => Promise<string[]>;
};

export type SubjectCutout = {
  /** Returns the URI of a temporary, trimmed PNG, or null if the phone cannot produce one. */
  cutOutSubject: (uri: string) => Promise<string | null>;
};
