import type { Entitlement, IsoDate } from '@foldline/contract';
import type { ComponentType, Ref } from 'react';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface AppServices {
  config: AppConfig;
  camera: Camera;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  photoResizer: PhotoResizer;
  photoFiles: PhotoFiles;
  uploader: Uploader;
  imageLoader: ImageLoader;
  tokenStore: TokenStore;
  /** Holds the tokens of sign-outs that have not reached the server. */
  revocationStore: TokenStore;
  storage: KeyValueStore;
  network: NetworkStatus;
  datePicker: DatePicker;
  sharing: Sharing;
  /** Returns a random UUID. */
  createId(): string;
  /** Null when the build has no billing provider. */
  billing: Billing | null;
}

export interface AppConfig {
  /** Without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  version: string;
}

/** An absolute URL with its Authorization header. */
export interface AuthorizedRequest {
  url: string;
  headers: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface CameraHandle {
  /** Resolves with the URI of a temporary JPEG. */
  capturePhoto(): Promise<string>;
}

/** "interrupted": a call or another app has the camera, which resumes by itself. */
export type CameraStatus = 'starting' | 'ready' | 'interrupted' | 'failed';

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** False releases the camera. */
  isActive: boolean;
  isFlashOn: boolean;
  /** `capturePhoto` works only while the status is "ready". */
  onStatusChange(status: CameraStatus): void;
}

export interface Camera {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves true when granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoPicker {
  /** Resolves with the photo's URI, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** The same, from the system's camera. Needs the camera permission. */
  takePhoto(): Promise<string | null>;
  /** Empty when the user cancels. Android's older pickers ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

interface PickedFile {
  /** A temporary copy, for `Uploader`. */
  uri: string;
  name: string;
  /** Null when the file's provider does not tell. */
  byteCount: number | null;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Deletes the temporary copy. */
  releaseFile(uri: string): Promise<void>;
}

export interface PhotoResizer {
  /**
   * Resolves with the URI of an upright temporary JPEG without location data,
   * whose long edge is at most MAX_IMAGE_EDGE. Never enlarges. On success it
   * may delete the temporary file at `uri`.
   */
  resizePhoto(uri: string): Promise<string>;
}

/** Photos that await upload, in the documents directory, by file name. */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` to `fileName`. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  /** A URI for `<Image>` and `Uploader`, or null when the file is missing. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Succeeds when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
}

export interface UploadRequest extends AuthorizedRequest {
  fieldName: string;
  fileUri: string;
  /** This and `mimeType` default to those of a JPEG photo. */
  fileName?: string;
  mimeType?: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface Uploader {
  /**
   * POSTs a file as multipart form data. Resolves for every HTTP status.
   * Rejects on a network failure and on abort. The caller sets the timeout.
   */
  uploadFile(request: UploadRequest): Promise<HttpResponse>;
}

export interface ImageRequest extends AuthorizedRequest {
  userId: string;
  fileName: string;
}

/** A persistent image cache with one directory for each user. */
export interface ImageLoader {
  /** Resolves with the file names. */
  listImages(userId: string): Promise<string[]>;
  /** The local URI of an image that has been listed or downloaded. */
  getImageUri(userId: string, fileName: string): string;
  /**
   * Resolves with the local URI. Rejects, leaving no file, on a network
   * failure, a timeout or a status other than 200.
   */
  downloadImage(request: ImageRequest): Promise<string>;
  deleteImage(userId: string, fileName: string): Promise<void>;
  deleteAllImages(userId: string): Promise<void>;
}

/** One secret string in the keychain or keystore. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The part of AsyncStorage 3 that the app uses. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface NetworkStatus {
  /**
   * Reports whether the device has a network connection, initially and on each
   * change. Returns the function that unsubscribes. The app probes the server
   * itself, so no reachability check is needed here.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface DatePickerProps {
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onConfirm(date: IsoDate): void;
  onCancel(): void;
}

export interface DatePicker {
  /** Open while mounted. */
  Picker: ComponentType<DatePickerProps>;
}

export interface ShareRequest extends AuthorizedRequest {
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /**
   * Downloads the file and, on status 200, opens the share sheet. Resolves for
   * every HTTP status (`body` is empty for 200) and when the user closes the
   * sheet. Rejects with an AppError when the device is the cause, and with any
   * other error on a network failure.
   */
  shareDownload(request: ShareRequest): Promise<HttpResponse>;
}

export interface BillingPlan {
  id: string;
  name: string;
  /** As formatted by the store: "$4.99". */
  priceText: string;
  period: 'month' | 'year';
}

interface StoreEntitlement {
  status: Entitlement['status'];
  /** For the server's verifier. Null when `status` is "none". */
  proof: string | null;
}

export type PurchaseResult =
  { status: 'purchased'; proof: string } | { status: 'cancelled' | 'refused' };

export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<StoreEntitlement>;
  /** Never prompts. */
  getEntitlement(): Promise<StoreEntitlement>;
}
