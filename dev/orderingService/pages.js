import { html } from '../html.js';
import { MAX_QUANTITY } from './catalogue.js';
import { getNextStatus } from './orders.js';

const STATUS_LABELS = {
  placed: 'Confirmed',
  preparing: 'Being picked',
  ready: 'Ready to collect',
  dispatched: 'On its way',
  completed: 'Completed',
};

const QUANTITIES = Array.from({ length: MAX_QUANTITY + 1 }, (_, quantity) => String(quantity));

function renderOption(value, label, selectedValue) {
  return html`<option value="${value}" ${value === selectedValue && 'selected'}>${label}</option>`;
}

function renderProduct({ id, name, price, imageUrl }, form) {
  return html`<div class="row">
    <div class="row">
      ${imageUrl && html`<img src="${imageUrl}?size=thumbnail" alt="" width="40" />`}
      <span><strong>${name}</strong><br /><span class="hint">€${price}</span></span>
    </div>
    <select name="${id}" aria-label="${name}">
      ${QUANTITIES.map((quantity) => renderOption(quantity, quantity, form[id]))}
    </select>
  </div>`;
}

function renderFulfilmentFields(stores, form) {
  const renderChoice = (value, label) =>
    html`<label class="row">
      <strong>${label}</strong>
      <input
        type="radio"
        name="fulfilment"
        value="${value}"
        ${value === form.fulfilment && 'checked'}
      />
    </label>`;
  return html`<section class="card">
    ${renderChoice('pickup', 'Pick up in store')}
    <select name="storeCode" aria-label="Store">
      ${stores.map(({ storeCode, name }) => renderOption(storeCode, name, form.storeCode))}
    </select>
    ${renderChoice('delivery', 'Deliver to my home')}
    <input name="address" value="${form.address}" aria-label="Address" placeholder="Address" />
  </section>`;
}

function renderOrderLink({ orderId, status }) {
  return html`<form action="orders/${orderId}">
    <button class="outlined">Order ${orderId} · ${STATUS_LABELS[status]}</button>
  </form>`;
}

export function renderShopPage({ shopper, products, stores, orders, form, errorMessage }) {
  return {
    title: 'Bilberry Online',
    content: html`<p class="hint">Signed in as ${shopper.displayName || shopper.email}</p>
      ${errorMessage && html`<p class="error" role="alert">${errorMessage}</p>`}
      <form method="post">
        <section class="card">${products.map((product) => renderProduct(product, form))}</section>
        ${renderFulfilmentFields(stores, form)}
        <button>Place order</button>
      </form>
      ${orders.length > 0 && html`<h2>Your orders</h2>`} ${orders.map(renderOrderLink)}`,
  };
}

export function renderOrderPage(order) {
  const nextStatus = getNextStatus(order);
  const renderLine = ({ qty, name, total }) =>
    html`<p class="row"><span>${qty} × ${name}</span>€${total}</p>`;
  return {
    title: `Order ${order.orderId}`,
    content: html`<section class="card">
        <h2 class="success">${STATUS_LABELS[order.status]}</h2>
        <p>${order.fulfilment === 'pickup' ? 'Pick up at' : 'Delivery to'} ${order.destination}</p>
      </section>
      <section class="card">
        ${order.lines.map(renderLine)}
        <strong class="row"><span>Total</span>€${order.total}</strong>
      </section>
      <form action="../"><button>Continue shopping</button></form>
      ${
        nextStatus &&
        html`<form method="post">
          <p class="hint">This is a test shop, so you also play the store's staff.</p>
          <button class="outlined">Mark as “${STATUS_LABELS[nextStatus]}”</button>
        </form>`
      }`,
  };
}

export const EXPIRED_PAGE = {
  title: 'This link has expired',
  content: html`<p>Open Shop online again from the Bilberry app.</p>`,
};
