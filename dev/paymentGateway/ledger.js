import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { toDecimalString, toMinorUnits } from '@bilberry/domain';
import { TEST_CARDS } from './testCards.js';

/** Holds the gateway's records. With a `stateFile`, `saveState` keeps them for the next start. */
export function createLedger(stateFile) {
  const state = stateFile && existsSync(stateFile) ? JSON.parse(readFileSync(stateFile)) : {};
  const methods = new Map(state.methods);
  const charges = new Map(state.charges);
  const refunds = new Map(state.refunds);

  function saveState() {
    const entries = { methods: [...methods], charges: [...charges], refunds: [...refunds] };
    writeFileSync(stateFile, JSON.stringify(entries));
  }

  /** Returns the provider token. `testCard` is a key of TEST_CARDS. */
  function addMethod({ customerReference, testCard, expMonth, expYear }) {
    const { brand, last4, isLoyaltyLinked = false } = TEST_CARDS[testCard];
    const id = `pm_${randomUUID()}`;
    const card = { brand, last4, expMonth, expYear, isLoyaltyLinked };
    methods.set(id, { customerReference, testCard, ...card });
    return id;
  }

  /** A detached or unknown method declines. */
  function getTestCard(providerMethodId) {
    return TEST_CARDS[methods.get(providerMethodId)?.testCard ?? 'declined'];
  }

  function createCharge(chargeKey, { providerMethodId, amount, currency }) {
    const { status } = getTestCard(providerMethodId);
    if (status && !charges.has(chargeKey)) {
      charges.set(chargeKey, { chargeKey, status, amount, currency, refundedAmount: '0.00' });
    }
    return charges.get(chargeKey);
  }

  function voidCharge(chargeKey) {
    charges.set(chargeKey, { ...charges.get(chargeKey), chargeKey, status: 'voided' });
    return charges.get(chargeKey);
  }

  function applyRefund(charge, amount) {
    if (charge?.status !== 'approved') return { status: 'declined' };
    const refundedMinorUnits = toMinorUnits(charge.refundedAmount) + toMinorUnits(amount);
    if (refundedMinorUnits > toMinorUnits(charge.amount)) return { status: 'declined' };
    charge.refundedAmount = toDecimalString(refundedMinorUnits);
    return { status: 'approved' };
  }

  function createRefund(refundKey, { chargeKey, amount }) {
    if (!refunds.has(refundKey)) {
      refunds.set(refundKey, applyRefund(charges.get(chargeKey), amount));
    }
    return refunds.get(refundKey);
  }

  return {
    saveState,
    addMethod,
    findMethod: (id) => methods.get(id),
    deleteMethod: (id) => methods.delete(id),
    getTestCard,
    createCharge,
    findCharge: (chargeKey) => charges.get(chargeKey),
    listCharges: () => [...charges.values()],
    voidCharge,
    createRefund,
  };
}
