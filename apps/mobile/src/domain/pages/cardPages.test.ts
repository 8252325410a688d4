import { createCard, editCard } from '@dev/testing/createCard';
import { getCardFields } from '../fields/cardValues';
import { confirmValue, removeListEntry, setDraftText } from '../fields/editing';
import { listCardBlocks, needsAutomaticTranslation } from '../translation/cardTranslation';
import { mergeChangedPages } from './cardPages';

const REGION = { x: 0.1, y: 0.8, width: 0.5, height: 0.05 };
const [TEA, CAKE, SOUP] = ['Tea', 'Cake', 'Soup'].map((name) => ({ name, amount: '3.00' }));

function createPage(kind, fields, overrides = {}) {
  const page = createCard(kind, { ...overrides, fields });
  return { ...page, id: 'page', state: { status: 'ready', sensitivity: 'clear' } };
}

function setPages(card, pages) {
  return { ...card, ...mergeChangedPages(card, pages) };
}

function getPhonePath(entryKey) {
  return { fieldId: 'phones', cell: { entryKey, column: 'value' } };
}

describe('single values', () => {
  test('a later page fills an empty value, with its flag and its region on that page', () => {
    const page = createPage(
      'receipt',
      { total: '61.20' },
      { uncertainFields: ['total'], fieldRegions: { total: REGION } },
    );

    const card = setPages(createPage('receipt', { total: null }), [page]);

    expect(card.fields.total).toBe('61.20');
    expect(card.uncertainFields).toEqual(['total']);
    expect(card.fieldRegions.total).toEqual({ ...REGION, pageId: 'page' });
  });

  test("a certain total on page 2 replaces page 1's guess, which becomes an alternative", () => {
    const firstPage = createPage('receipt', { total: '9.90' }, { uncertainFields: ['total'] });

    const card = setPages(firstPage, [createPage('receipt', { total: '61.20' })]);

    expect(card).toMatchObject({
      fields: { total: '61.20' },
      uncertainFields: [],
      alternatives: { total: ['9.90'] },
    });
  });

  test('two certain totals that differ are flagged', () => {
    const card = setPages(createPage('receipt', { total: '23.40' }), [
      createPage('receipt', { total: '61.20' }),
    ]);

    expect(card).toMatchObject({
      fields: { total: '23.40' },
      uncertainFields: ['total'],
      alternatives: { total: ['61.20'] },
    });
  });

  test('a name in another script is an alternative, and is not flagged', () => {
    const card = setPages(createPage('businessCard', { name: '佐藤 花子' }), [
      createPage('businessCard', { name: 'Hanako Sato' }),
    ]);

    expect(card).toMatchObject({
      fields: { name: '佐藤 花子' },
      uncertainFields: [],
      alternatives: { name: ['Hanako Sato'] },
    });
  });

  test("a later page's default currency is not offered", () => {
    const page = createPage('receipt', { currency: 'USD' }, { uncertainFields: ['currency'] });

    const card = setPages(createPage('receipt', { currency: 'EUR' }), [page]);

    expect(card.alternatives).toEqual({});
    expect(card.uncertainFields).toEqual([]);
  });

  test('a guess that the user has confirmed is not replaced', () => {
    const guess = createPage('receipt', { total: '9.90' }, { uncertainFields: ['total'] });
    const confirmedCard = { ...guess, ...confirmValue(guess, { fieldId: 'total' }) };

    const card = setPages(confirmedCard, [createPage('receipt', { total: '61.20' })]);

    expect(getCardFields(card).total).toBe('9.90');
  });

  test('an edit is not replaced', () => {
    const editedCard = editCard(createPage('receipt', { total: null }), 'total', '60.00');

    const card = setPages(editedCard, [createPage('receipt', { total: '61.20' })]);

    expect(getCardFields(card).total).toBe('60.00');
  });
});

describe('lists', () => {
  const front = createPage('businessCard', { phones: ['03-5555-0100'] });
  const back = createPage('businessCard', { phones: ['+81 3 5555 0100', '+81 90 5555 0111'] });

  test('a number that both sides print is listed once', () => {
    const card = setPages(front, [back]);

    expect(card.fields.phones).toEqual(['03-5555-0100', '+81 90 5555 0111']);
    expect(card.alternatives['phones.0']).toEqual(['+81 3 5555 0100']);
  });

  test("an added entry's flag follows it to its new index", () => {
    const page = createPage('receipt', { items: [SOUP] }, { uncertainFields: ['items.0'] });

    const card = setPages(createPage('receipt', { items: [TEA, CAKE] }), [page]);

    expect(card.uncertainFields).toEqual(['items.2']);
  });

  test.each([
    ['the rows in which two photos overlap are listed once', [TEA, CAKE, SOUP], [TEA, CAKE, SOUP]],
    ['one equal row at the page break is a second purchase', [CAKE], [TEA, CAKE, CAKE]],
  ])('%s', (_name, items, expectedItems) => {
    const card = setPages(createPage('receipt', { items: [TEA, CAKE] }), [
      createPage('receipt', { items }),
    ]);

    expect(card.fields.items).toEqual(expectedItems);
  });

  test('an edited list is extended', () => {
    const editedCard = { ...front, ...setDraftText(front, getPhonePath('0'), '03-5555-0199') };

    expect(getCardFields(setPages(editedCard, [back])).phones).toEqual([
      '03-5555-0199',
      '+81 90 5555 0111',
    ]);
  });

  test('an entry that the user has removed does not return', () => {
    const editedCard = { ...front, ...removeListEntry(front, 'phones', '0') };

    expect(getCardFields(setPages(editedCard, [back])).phones).toEqual(['+81 90 5555 0111']);
  });

  test('removing a page removes its entries from an edited list', () => {
    const card = setPages(front, [back]);
    const editedCard = { ...card, ...setDraftText(card, getPhonePath('0'), '03-5555-0199') };

    expect(getCardFields(setPages(editedCard, [])).phones).toEqual(['03-5555-0199']);
  });

  test('removing a page keeps an entry of it that the user has edited', () => {
    const card = setPages(front, [back]);
    const editedCard = { ...card, ...setDraftText(card, getPhonePath('1'), '090-5555-0122') };

    expect(getCardFields(setPages(editedCard, [])).phones).toEqual([
      '03-5555-0100',
      '090-5555-0122',
    ]);
  });
});

describe('text', () => {
  const firstPage = createPage('document', { title: 'Lease', body: 'Rent is due monthly.' });
  const secondPage = createPage('document', { title: 'Pets', body: 'Cats are allowed.' });

  test("a later page's title and body continue the text", () => {
    expect(setPages(firstPage, [secondPage]).fields).toEqual({
      title: 'Lease',
      body: 'Rent is due monthly.\n\nPets\n\nCats are allowed.',
    });
  });

  test('an edited text is extended', () => {
    const card = setPages(editCard(firstPage, 'body', 'Rent: 900.'), [secondPage]);

    expect(getCardFields(card).body).toBe('Rent: 900.\n\nPets\n\nCats are allowed.');
  });

  test('removing a page removes its paragraphs from an edited text', () => {
    const card = setPages(editCard(firstPage, 'body', 'Rent: 900.'), [secondPage]);

    expect(getCardFields(setPages(card, [])).body).toBe('Rent: 900.');
  });
});

describe('translation', () => {
  const firstPage = createPage('menu', { items: [{ name: 'Zuppa' }] }, { sourceLang: 'it' });
  const secondPage = createPage('menu', { items: [{ name: 'Torta' }] });

  function translateCard(card) {
    const blocks = listCardBlocks(card).map((source) => ({ source, target: `[en] ${source}` }));
    return { ...card, translation: { blocks, targetLang: 'en', isApproximate: false } };
  }

  test('a translated card translates itself again for a new page', () => {
    const card = setPages(translateCard(firstPage), [secondPage]);

    expect(needsAutomaticTranslation(card, 'en')).toBe(true);
    expect(needsAutomaticTranslation(translateCard(card), 'en')).toBe(false);
  });

  test('removing a page removes its translation', () => {
    const card = setPages(translateCard(setPages(firstPage, [secondPage])), []);

    expect(card.translation.blocks).toEqual([{ source: 'Zuppa', target: '[en] Zuppa' }]);
  });
});
