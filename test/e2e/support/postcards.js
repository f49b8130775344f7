import { createJpeg } from '../../support/images.js';
import { waitUntil } from '../../support/waitUntil.js';

const choosePostcardPhoto = (phone, buffer) =>
  phone.pickPhoto('Choose a photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

/** Opens the form and fills it in. The city is the chip `chipLabel`, or else Rome. */
export const composePostcard = async (
  phone,
  { photo, template = 'classic', chipLabel, caption = '', tips = [] } = {},
) => {
  await phone.tapButton('New postcard');
  await choosePostcardPhoto(phone, photo ?? (await createJpeg()));
  await phone.page.getByRole('radio', { name: template }).click();
  if (chipLabel) await phone.getByRole('radio', chipLabel).click();
  else await phone.pickCity('Trip or city', 'Rome');
  await phone.getField('Caption').fill(caption);
  for (const [index, tip] of tips.entries()) {
    await phone.tapButton('Add a tip');
    await phone.getField(`Tip ${index + 1}`).fill(tip);
  }
};

export const listOwnPostcards = async author =>
  (await author.get(`/v1/members/${author.id}/postcards`)).body.items;

/** Resolves to the newest postcard of `author`, once she has `expectedCount`. */
export const waitForPostcard = (author, expectedCount = 1) =>
  waitUntil(async () => {
    const postcards = await listOwnPostcards(author);
    return postcards.length === expectedCount && postcards[0];
  });

/** Resolves to a function that lets uploads through again. */
export const refuseUploads = async ({ page }) => {
  const urlPattern = '**/v1/media';
  await page.route(urlPattern, route => route.abort());
  return () => page.unroute(urlPattern);
};
