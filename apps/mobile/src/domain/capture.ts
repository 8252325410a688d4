import type {
  BoundingBox,
  CaptureKind,
  Extraction,
  LocalDateTime,
  ReadingProblem,
  SuggestedAction,
  TextLine,
  TranslatedBlock,
} from '@/api/generated';
import { type CaptureState, isUploadable } from './captureState';
import type { CompletedActions } from './completedAction';
import type { FieldEdits } from './fields/descriptors';

/** `isDeclined` tells a block that could not be translated from one that needed no translation. */
export type TranslationBlock = TranslatedBlock & { isDeclined?: boolean };

/** `blocks` is empty while the translation that Freeze requested is pending. */
export type Translation = {
  blocks: TranslationBlock[];
  targetLang: string;
  isApproximate: boolean;
};

/** `pageId` names the later page that the box is on. Without it, the box is on the first page. */
export type FieldRegion = BoundingBox & { pageId?: string };

/** What was read from one photo. In a capture with later pages, these values are merged. */
export type PageReading = Pick<
  Capture,
  'fields' | 'uncertainFields' | 'alternatives' | 'fieldRegions' | 'recognizedText'
>;

export type Capture = {
  id: string;
  /** Set on a later page: the capture whose card it extends. A page has no card of its own. */
  parentId: string | null;
  createdAt: Date;
  /** When the photo was taken. The server resolves "tomorrow" against this. */
  capturedAt: LocalDateTime;

  imagePath: string;
  imageWidth: number;
  imageHeight: number;
  /** A full-size copy of a very tall image, for text recognition and the expense report. */
  tileSourcePath: string | null;
  cutoutPath: string | null;

  /** Only `getNextState` changes it. */
  state: CaptureState;
  /** The month (YYYY-MM) whose quota this capture used, or null if it used none. */
  countedMonthKey: string | null;
  /** The lines that `fields` were read from. Until extraction, those that the phone read. */
  textLines: TextLine[];

  kind: CaptureKind;
  /** The extracted values; null until extraction, and for a card that is filled in by hand. */
  fields: Extraction['fields'] | null;
  uncertainFields: string[];
  /** Other readings of a field, by its name in the API, best first. */
  alternatives: Record<string, string[]>;
  alternativeKinds: CaptureKind[];
  readingProblem: ReadingProblem | null;
  fieldRegions: Record<string, FieldRegion>;
  recognizedText: string;
  sourceLang: string | null;
  suggestedActions: SuggestedAction[];
  /** The first page's own values, kept while those of later pages are merged into the card. */
  firstPageReading: PageReading | null;

  /** The user's input, stored apart from `fields` so that no extraction overwrites it. */
  edits: FieldEdits;
  /** The keys of the values that the user has edited or confirmed, as in `uncertainFields`. */
  confirmedFields: string[];
  /** Where the person on a business card was met, or the trip or client of an expense. */
  tag: string | null;
  completedActions: CompletedActions;
  translation: Translation | null;
};

/** A page that may be displayed, with its number among all pages of its capture, from 1. */
export type PagePhoto = Pick<
  Capture,
  'id' | 'imagePath' | 'imageWidth' | 'imageHeight' | 'textLines'
> & { pageNumber: number };

export type CaptureChanges = Partial<Omit<Capture, 'id' | 'state'>> & { state?: never };

/** The values of a capture from whose photo nothing has been read. */
export const EMPTY_EXTRACTION = {
  textLines: [],
  fields: null,
  uncertainFields: [],
  alternatives: {},
  alternativeKinds: [],
  readingProblem: null,
  fieldRegions: {},
  recognizedText: '',
  sourceLang: null,
  suggestedActions: [],
  firstPageReading: null,
} satisfies CaptureChanges;

/** Whether the fields come from a barcode that the phone decoded, without the server. */
export function wasReadFromCode({ fields, countedMonthKey }: Capture): boolean {
  return fields !== null && countedMonthKey === null;
}

/** Whether the server has read this photo itself, as opposed to a later page of its capture. */
export function hasAcceptedReply(capture: Capture): boolean {
  return (capture.firstPageReading ?? capture).recognizedText !== '';
}

/** Returns the text that the phone read, or nothing for a photo that has not passed the check. */
export function getPhoneText({ state, textLines }: Capture): string {
  return isUploadable(state.sensitivity) ? textLines.map(({ text }) => text).join('\n') : '';
}

/** Whether the photo is a better record than the text that was read from it. */
export function isTextUnreadable({ readingProblem }: Capture): boolean {
  return readingProblem === 'illegible' || readingProblem === 'unsupportedScript';
}
