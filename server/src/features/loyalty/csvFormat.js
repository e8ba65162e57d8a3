import {
  CARD_NUMBER_LENGTH,
  isValidCardNumber,
  isValidPin,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
} from '@bilberry/domain';
import { parseDigitsCell, parseIntegerCell } from '../../csv/cells.js';
import { InvalidValueError } from '../../errors/InvalidValueError.js';
import { hashCardNumber, hashPin } from './digests.js';
import { insertImportedCards, listOpeningBalances, updatePinHashes } from './importQueries.js';
import { SIGNED_POINTS } from './schemas.js';

function createCodeParser(isValid, digitCount) {
  const requirement = `must have ${digitCount} digits (a spreadsheet may have removed leading zeros)`;
  return function parseCodeCell(text, field) {
    const digits = parseDigitsCell(text, field);
    if (!isValid(digits)) throw new InvalidValueError(field, requirement, text);
    return digits;
  };
}

function assertMatchesStoredCard({ cardNumber, pointsBalance }, storedCard) {
  if (!storedCard) {
    throw new InvalidValueError('cardNumber', 'must not belong to a deleted account', cardNumber);
  }
  if (storedCard.openingBalance === null) {
    throw new InvalidValueError('cardNumber', 'must not be one that the app issued', cardNumber);
  }
  if (storedCard.openingBalance !== pointsBalance) {
    const requirement = `must be the ${storedCard.openingBalance} of the card's first import (use an adjustment to change it)`;
    throw new InvalidValueError('pointsBalance', requirement, pointsBalance);
  }
}

/** Inserts the new cards. A card that was imported before keeps its points and takes the new PIN. */
async function saveCardRows({ db, config, clock }, { rows, mapRows }) {
  const cardsByNumber = new Map(
    rows.map((row) => [
      row.cardNumber,
      { ...row, numberHash: hashCardNumber(config, row.cardNumber), pinHash: hashPin(config, row) },
    ]),
  );
  await insertImportedCards(db, { cards: [...cardsByNumber.values()], now: clock.now() });

  const storedCards = await listOpeningBalances(db, [...cardsByNumber.keys()]);
  const storedCardsByNumber = new Map(storedCards.map((card) => [card.cardNumber, card]));
  const acceptedCards = mapRows((row) => {
    assertMatchesStoredCard(row, storedCardsByNumber.get(row.cardNumber));
    return cardsByNumber.get(row.cardNumber);
  });
  await updatePinHashes(db, acceptedCards);
}

export const LOYALTY_CARD_CSV_FORMAT = {
  url: '/admin/loyalty-cards/import',
  summary: 'Import existing cards, with their PINs and opening balances, from a CSV file',
  keyField: 'cardNumber',
  columns: {
    cardNumber: {
      name: 'cardNumber',
      isRequired: true,
      parse: createCodeParser(isValidCardNumber, CARD_NUMBER_LENGTH),
    },
    pin: {
      name: 'pin',
      isRequired: true,
      parse: createCodeParser(isValidPin, `${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH}`),
    },
    pointsBalance: {
      name: 'pointsBalance',
      isRequired: true,
      parse: parseIntegerCell,
      schema: SIGNED_POINTS,
    },
  },
  saveRows: saveCardRows,
};
