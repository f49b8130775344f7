import { buildDemoEmail } from '../../../dev/demo/members.js';
import {
  importElements,
  openEditorConsole,
  SAMPLE_ELEMENTS,
} from '../../support/editor.js';

export default async ({ openPhone, server, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('marta') } });
  const visitScreen = async (buttonName, screenName) => {
    await phone.tapButton(buttonName);
    await inspectScreen(phone, `editor-${screenName}`);
  };

  await openEditorConsole(phone);
  await inspectScreen(phone, 'editor-console');
  await phone.tapButton('Add a city');
  await visitScreen('Enter one by hand', 'city-form');
  await visitScreen('Time zone', 'time-zones');
  await phone.tapDialogButton('Close');
  await phone.tapButton('Back');

  await phone.tapButton('Add a city');
  await phone.pickCity('Choose from the world list', 'Vienna');
  await visitScreen(/^Place source/, 'candidates-empty');
  await phone.tapButton('Back');
  await visitScreen(/^Places in the guide/, 'places-empty');
  await importElements(server, 'Vienna', SAMPLE_ELEMENTS);
  await phone.tapButton('Choose from the place source');
  for (const name of [/Löwenzahn/, /Nachtigall/, /Amsel/])
    await phone.getByRole('checkbox', name).click();
  await inspectScreen(phone, 'editor-candidates');
  await visitScreen('Import 3 places', 'drafts');
  await visitScreen('Finish 3 drafts', 'place-form');
  await phone
    .getField('Opening hours')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await inspectScreen(phone, 'editor-place-hours');
  await phone.getField('Position').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'editor-place-category');
  await phone.tapButton('Back');
  await visitScreen('Back', 'city-draft');
  await phone.tapButton('Back');

  await visitScreen('Edit Barcelona', 'city');
  await visitScreen('Delete city', 'city-delete');
  await phone.getButton('Close').first().click();
  await visitScreen(/^Introduction and cover/, 'introduction');
  await phone.tapButton('Back');
  await visitScreen(/^Essentials/, 'essentials');
  await visitScreen('Add a note', 'essential-form');
  await phone.tapButton('Back');
  await visitScreen(/^Phrase for a driver/, 'driver-phrase');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await visitScreen(/^Places in the guide/, 'places');
  await phone.setOffline(true);
  await visitScreen('Change the order', 'order-offline');
};
