export type Note = {
  id: string;
  captureId: string | null;
  title: string;
  /** Markdown: headings, lists and bold text. */
  body: string;
  /** The photo of a deleted capture whose text was unreadable. */
  imagePath: string | null;
  createdAt: Date;
  updatedAt: Date;
};
