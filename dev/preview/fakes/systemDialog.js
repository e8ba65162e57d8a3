/** False in Jest, where a fake answers from the device state instead of showing a dialog. */
export const HAS_DOCUMENT = typeof document !== 'undefined';

export function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/**
 * Shows the elements from `buildChildren(closeDialog)` above the preview, as a phone shows a system
 * prompt. Resolves to the argument of `closeDialog`, or to undefined after Escape.
 */
export function showSystemDialog(buildChildren) {
  return new Promise((resolve) => {
    const dialog = createElement('dialog', {
      style: `display: grid; gap: 12px; padding: 16px; border: 0; border-radius: 16px;
        font: 15px system-ui; color-scheme: light dark`,
      onclose: () => closeDialog(),
    });
    function closeDialog(result) {
      dialog.remove();
      resolve(result);
    }
    dialog.append(...buildChildren(closeDialog));
    document.body.append(dialog);
    dialog.showModal();
  });
}
