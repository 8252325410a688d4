import type { CaptureKind } from '@/api/generated';

/** The photos in dev/samples, each with the kind that the API stub answers with. */
export const SAMPLE_KINDS = {
  'business-card': 'businessCard',
  receipt: 'receipt',
  bill: 'bill',
  poster: 'poster',
  schedule: 'schedule',
  chat: 'chatScreenshot',
  'boarding-pass': 'boardingPass',
  booking: 'booking',
  menu: 'menu',
  sign: 'sign',
  medicine: 'medicine',
  document: 'document',
  whiteboard: 'whiteboard',
  'router-sticker': 'wifi',
  'wifi-qr': 'wifi',
  'payment-card': 'other',
  'membership-card': 'other',
} as const satisfies Record<string, CaptureKind>;

export type SampleName = keyof typeof SAMPLE_KINDS;

export function getSampleUrl(name: SampleName): string {
  return `/generated/samples/${name}.jpg`;
}

/** A screenshot has no subject to cut out. */
export function getCutoutUrl(name: SampleName): string | null {
  return name === 'chat' ? null : `/generated/samples/${name}-cutout.png`;
}
