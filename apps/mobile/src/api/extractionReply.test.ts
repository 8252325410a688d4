import { extractionReplySchema } from './extractionReply';

/** As a 1.0.0 server sends it. */
const RECEIPT_REPLY = {
  kind: 'receipt',
  fields: {
    merchant: 'Caffè Lumina',
    date: '2027-01-09',
    total: '23.40',
    currency: 'EUR',
    tax: null,
    category: 'food',
    items: [{ name: 'Cappuccino', amount: '3.40' }],
  },
  suggestedActions: [{ type: 'logExpense', confidence: 0.96 }],
  sourceLang: 'it',
  recognizedText: 'Caffè Lumina\nTotale 23,40',
  uncertainFields: ['date'],
  fieldRegions: { total: { x: 0.1, y: 0.5, width: 0.8, height: 0.1 } },
};

function parseReply(overrides = {}) {
  return extractionReplySchema.parse({ ...RECEIPT_REPLY, ...overrides });
}

function parseReceiptFields(overrides) {
  return parseReply({ fields: { ...RECEIPT_REPLY.fields, ...overrides } });
}

describe('a reply of a 1.0.0 server', () => {
  test('keeps all of its values', () => {
    expect(parseReply()).toMatchObject(RECEIPT_REPLY);
  });

  test('gets empty values for the keys that it lacks', () => {
    expect(parseReply()).toMatchObject({
      alternatives: {},
      alternativeKinds: [],
      readingProblem: null,
    });
  });

  test('gets empty values for the fields that it lacks', () => {
    const fields = { name: 'Ibuprofen', strength: null, instructions: null, expiryDate: null };

    expect(parseReply({ kind: 'medicine', fields }).fields).toEqual({ ...fields, warnings: [] });
  });

  test('has a long text truncated to the limit', () => {
    expect(parseReceiptFields({ merchant: 'a'.repeat(1500) }).fields.merchant).toHaveLength(1000);
  });

  test('has a long list truncated to the limit', () => {
    const items = Array(1500).fill({ name: 'Cappuccino', amount: null });

    expect(parseReceiptFields({ items }).fields.items).toHaveLength(1000);
  });
});

describe('a reply of a newer server', () => {
  test('has its unknown keys ignored', () => {
    const fields = { ...RECEIPT_REPLY.fields, loyaltyPoints: 12 };

    expect(parseReply({ fields, engineName: 'next' })).toEqual(parseReply());
  });

  test('has an unknown action ignored', () => {
    const suggestedActions = [
      { type: 'sendFax', confidence: 1 },
      ...RECEIPT_REPLY.suggestedActions,
    ];

    expect(parseReply({ suggestedActions }).suggestedActions).toEqual(
      RECEIPT_REPLY.suggestedActions,
    );
  });

  test('has an unknown enum value replaced by the default and flagged', () => {
    expect(parseReceiptFields({ category: 'stamps' })).toMatchObject({
      fields: { category: 'other' },
      uncertainFields: ['date', 'category'],
    });
  });

  test('keeps a list entry whose optional enum value is unknown', () => {
    const phoneDetails = [{ number: '+46 8 555 0100', label: 'pager', extension: '12' }];

    const { fields } = parseReply({ kind: 'businessCard', fields: { phoneDetails } });

    expect(fields.phoneDetails).toEqual([
      { number: '+46 8 555 0100', label: null, extension: '12' },
    ]);
  });

  test('has an unknown kind read as a document with the recognized text', () => {
    expect(parseReply({ kind: 'crossword', fields: { title: 'No. 12', clues: [] } })).toMatchObject(
      {
        kind: 'document',
        fields: { title: 'No. 12', body: 'Caffè Lumina\nTotale 23,40' },
        suggestedActions: [],
        uncertainFields: [],
      },
    );
  });
});

test('a reply without fields is invalid', () => {
  expect(() => parseReply({ fields: undefined })).toThrow();
});

test('a reply with a malformed value is invalid', () => {
  expect(() => parseReceiptFields({ total: 'a lot' })).toThrow();
});
