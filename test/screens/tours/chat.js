import sharp from 'sharp';
import { API_HEADER } from '../../../common/apiHeader.js';
import { drawTravelPicture } from '../../../dev/art/travelPictures.js';
import { buildDemoEmail } from '../../../dev/demo/members.js';

export default async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('ines') } });
  const photo = {
    name: 'street.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(drawTravelPicture('oldStreet')))
      .jpeg()
      .toBuffer(),
  };

  await phone.openTab('Chats');
  await phone.tapButton(/^Min-ji/);
  await phone.getButton('Your photo').waitFor();
  await inspectScreen(phone, 'chat');

  await phone.tapButton('Your photo');
  await inspectScreen(phone, 'chat-photo');
  await phone.tapButton('Close');

  await phone.setOffline(true);
  await phone.getField('Message').fill('Meet at the metro exit?');
  await phone.tapButton('Send');
  await inspectScreen(phone, 'chat-offline');
  await phone.setOffline(false);
  await phone.tapButton('Back');

  await phone.tapButton(/^Giulia/);
  await phone.getText('Meet in public first').waitFor();
  await inspectScreen(phone, 'chat-empty');

  await phone.pickPhoto('Add a photo', photo);
  await phone
    .getField('Message')
    .fill('Ciao Giulia! This is the walk I want to take you on.');
  await inspectScreen(phone, 'chat-photo-preview');

  await phone.page.route('**/v1/media', route =>
    route.fulfill({
      status: 413,
      headers: { [API_HEADER]: '1' },
      json: { error: { code: 'imageTooLarge' } },
    }),
  );
  await phone.tapButton('Send');
  await phone.getButton('Retry').waitFor();
  await inspectScreen(phone, 'chat-failed');
};
