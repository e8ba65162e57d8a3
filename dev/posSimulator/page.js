import { html } from '../html.js';

const DEFAULT_FORM = {
  productNames: ['Avocado', 'Whole milk 1 l', 'Butter 250 g', '', '', ''],
  prices: ['2.97', '2.50', '4.98', '', '', ''],
  slotCapacity: 10,
};

function renderField(form, name, label) {
  return html`<label>${label}<input name="${name}" value="${form[name]}" /></label>`;
}

function renderScannedField(form, name, label) {
  return html`<label>${label}<input name="${name}" value="${form[name]}" data-scannable /></label>
    <button type="button" class="outlined" data-scan-into="${name}">Scan with the webcam</button>`;
}

function renderButton(action, label, variant = 'filled') {
  return html`<button name="action" value="${action}" class="${variant}">${label}</button>`;
}

function renderStoreSelect(stores, form) {
  const options = stores.map(
    ({ storeCode, name, city }) =>
      html`<option value="${storeCode}" ${storeCode === form.storeCode && 'selected'}>
        ${name}, ${city}
      </option>`,
  );
  return html`<label
    >Store<select name="storeCode">
      ${options}
    </select></label
  >`;
}

function renderBasket(products, { productNames, prices }) {
  const rows = productNames.map(
    (productName, index) =>
      html`<div class="row">
        <input
          name="productNames"
          value="${productName}"
          list="products"
          aria-label="Product ${index + 1}"
          placeholder="Product"
          style="flex: 1"
        />
        <input
          name="prices"
          value="${prices[index]}"
          size="5"
          aria-label="Price ${index + 1}"
          placeholder="0.00"
        />
      </div>`,
  );
  return html`<div class="columns">${rows}</div>
    <datalist id="products">
      ${products.map(({ name }) => html`<option value="${name}"></option>`)}
    </datalist>`;
}

function renderRow(controls) {
  return html`<div class="controls">${controls}</div>`;
}

function renderPanel(title, controls) {
  return html`<section class="card">
    <h2>${title}</h2>
    ${controls}
  </section>`;
}

function renderOutcome({ isError, message }) {
  return html`<p role="status" class="card ${isError ? 'error' : 'success'}">${message}</p>`;
}

export function renderSimulator({ stores, products, form: submittedForm, outcome }) {
  const form = { ...DEFAULT_FORM, ...submittedForm };
  const panels = [
    renderPanel('Cash with a loyalty card', [
      renderScannedField(form, 'cardNumber', 'Card number'),
      renderButton('recordPurchase', 'Ring up the basket'),
    ]),
    renderPanel('Pay with the app', [
      renderScannedField(form, 'payToken', 'Pay QR'),
      renderButton('chargePayToken', 'Charge the basket'),
    ]),
    renderPanel('Reward', [
      renderScannedField(form, 'redemptionCode', 'Collection code'),
      renderRow([
        renderButton('failRedemption', 'Out of stock', 'outlined'),
        renderButton('confirmRedemption', 'Hand over'),
      ]),
    ]),
    renderPanel('Entrance', [
      renderScannedField(form, 'ticketToken', 'Ticket QR'),
      renderButton('scanTicket', 'Admit'),
    ]),
    renderPanel('Queue', [
      renderField(form, 'slotCapacity', 'People per slot'),
      renderRow([
        renderButton('deactivateQueue', 'Switch off', 'outlined'),
        renderButton('activateQueue', 'Switch on'),
      ]),
    ]),
    renderPanel('Refund', [
      renderField(form, 'receiptId', 'Receipt number'),
      renderField(form, 'refundAmount', 'Amount'),
      renderButton('refundPurchase', 'Refund'),
    ]),
  ];

  return html`${outcome && renderOutcome(outcome)}
    <p class="hint">
      To scan a code, hold the phone up to the webcam, or paste a screenshot of the code into its
      field.
    </p>
    <form method="post" autocomplete="off">
      <!-- Enter presses the first submit button, which could be another panel's. -->
      <button disabled hidden></button>
      ${renderStoreSelect(stores, form)} ${renderPanel('Basket', renderBasket(products, form))}
      <div class="columns">${panels}</div>
    </form>
    <dialog>
      <video width="480"></video>
      <p class="hint">Press Escape to close.</p>
    </dialog>
    <script src="/scanner.js"></script>
    <script src="/validation.js"></script>`;
}
