export type Note = {
  id: string;
  captureId: string | null;
  title: string;
  /** Markdown: headings, lists and bold text. */
  body: string;
  createdAt: Date;
  updatedAt: Date;
};
