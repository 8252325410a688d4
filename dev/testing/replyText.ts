/** Returns the keys of an extraction reply in which the server has read `texts`, one a line. */
export function createReplyText(texts: string[]) {
  const height = 1 / (texts.length + 1);
  return {
    recognizedText: texts.join('\n'),
    textLines: texts.map((text, index) => ({
      text,
      confidence: 1,
      boundingBox: { x: 0.1, y: index * height, width: 0.8, height: height / 2 },
    })),
  };
}
