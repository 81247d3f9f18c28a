/** Makes the browser APIs under the app stall or fail, so that the app needs no test flags. */
import type { Page } from '@playwright/test';

type DatabaseFault = 'none' | 'stalled' | 'storageFull' | 'ioError' | 'newerSchema';

/** Runs in the page, between expo-sqlite and its worker. */
function interceptWorkerRequests() {
  const errorMessages = { storageFull: 'database or disk is full', ioError: 'disk I/O error' };
  const { postMessage } = Worker.prototype;

  Worker.prototype.postMessage = function (request) {
    const fault = sessionStorage.getItem('databaseFault');
    if (fault === 'stalled') {
      requestAnimationFrame(() => this.postMessage(request));
    } else if (fault in errorMessages) {
      const data = { id: request.id, error: errorMessages[fault] };
      this.dispatchEvent(new MessageEvent('message', { data }));
    } else {
      if (fault === 'newerSchema' && request.type === 'exec')
        request.data.source += '; PRAGMA user_version = 999';
      postMessage.call(this, request);
    }
  };
}

/** Reloads the page, after which `setDatabaseFault` takes effect. */
export async function enableDatabaseFaults(page: Page) {
  await page.addInitScript(interceptWorkerRequests);
  await page.reload();
}

/** `fault` survives a reload. Stalled requests are handled as soon as it changes. */
export async function setDatabaseFault(page: Page, fault: DatabaseFault) {
  await page.evaluate((value) => sessionStorage.setItem('databaseFault', value), fault);
}

export async function stallFileReads(page: Page) {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
}

/** The browser preview prints each page by decoding it as an image. */
export async function setPrinterFault(page: Page, fault: 'stalled' | 'failed') {
  await page.evaluate((value) => {
    Image.prototype.decode = () =>
      value === 'stalled'
        ? new Promise(() => undefined)
        : Promise.reject(new Error('decode failed'));
  }, fault);
}

/** Makes the next render of a grid column throw, by removing a built-in that its labels use. */
export async function injectRenderError(page: Page) {
  await page.evaluate(() => {
    delete String.prototype.trimEnd;
  });
}
