import { startPosSimulator } from '@bilberry/dev/posSimulator/server.js';
import { test as baseTest, expect } from './fixtures.js';

export const test = baseTest.extend({
  /** Opens the POS simulator for `{ stores, products }` and returns its page. */
  openPosSimulator: async ({ page, stack }, provide) => {
    let simulator;
    await provide(async (catalogue) => {
      simulator = await startPosSimulator({ ...stack, port: 0, catalogue });
      await page.goto(simulator.url);
      return page;
    });
    await simulator?.close();
  },
});

/** Pastes a screenshot of `phonePage` into the simulator's `field` and waits until it is decoded. */
export async function pasteScreenshot(field, phonePage) {
  const bytes = [...(await phonePage.screenshot())];
  await field.evaluate((element, fileBytes) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(
      new File([new Uint8Array(fileBytes)], 'code.png', { type: 'image/png' }),
    );
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, bytes);
  await expect(field).not.toHaveValue('');
}
