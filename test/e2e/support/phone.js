import { expect } from '@playwright/test';

// Runs in the page. A read transaction completes only after the writes that were started before it.
const waitForStorageWrites = () =>
  new Promise(resolve => {
    indexedDB.open('wrenway-phone-1').onsuccess = ({
      target: { result: database },
    }) => {
      const [storeName] = database.objectStoreNames;
      database.transaction(storeName).objectStore(storeName).count().onsuccess =
        () => resolve();
      database.close();
    };
  });

/** Wraps a Playwright `page` in the actions of a member holding a phone. Locators skip covered screens. */
export const createPhone = (page, server) => {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = name => getByRole('button', name);
  const getField = label =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true });

  return {
    page,
    getByRole,
    getButton,
    getField,
    getText: (text, options) =>
      page.getByText(text, options).filter({ visible: true }),
    tapButton: name => getButton(name).click(),
    tapDialogButton: name =>
      page
        .getByRole('dialog')
        .getByRole('button', { name, exact: true })
        .click(),
    /** Opens a bottom tab or a segment, whatever its badge. */
    openTab: name => page.getByRole('tab', { name }).click(),
    openApp: () => page.goto(server.url),
    restartApp: async () => {
      await page.evaluate(waitForStorageWrites);
      await page.reload();
    },

    /** Scrolls down until a virtualized list has mounted `locator` and shows it. */
    scrollDownTo: async locator => {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await expect(async () => {
        await page.mouse.wheel(0, height / 2);
        await expect(locator).toBeInViewport({ ratio: 0.9, timeout: 300 });
      }).toPass({ intervals: [0], timeout: 30_000 });
    },

    signIn: async email => {
      await getButton('Sign in with email').click();
      await getField('Email').fill(email);
      await getButton('Send code').click();
      await getField('Six-digit code').waitFor();
      await getField('Six-digit code').fill(server.mailer.findCode(email));
      await expect(getField('Six-digit code')).toHaveCount(0);
    },

    /** Picks the first result for `query` in the city picker that the button `buttonName` opens. */
    pickCity: async (buttonName, query) => {
      await getButton(buttonName).click();
      const dialog = page.getByRole('dialog');
      await dialog.getByLabel('Search cities').fill(query);
      await dialog.getByRole('button', { name: query }).first().click();
    },

    /** `file` is `{ name, mimeType, buffer }`. */
    pickPhoto: async (buttonName, file) => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(buttonName).click(),
      ]);
      await fileChooser.setFiles(file);
    },

    /** Airplane mode: sets the preview's offline switch, which survives `restartApp`. */
    setOffline: isOffline =>
      page.evaluate(value => {
        localStorage.setItem('phone-1/offline', value);
        window.dispatchEvent(new StorageEvent('storage'));
      }, String(isOffline)),
  };
};
