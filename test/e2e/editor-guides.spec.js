import {
  createEditedCity,
  importElements,
  openEditorConsole,
  SAMPLE_ELEMENTS,
} from '../support/editor.js';
import { createJpeg } from '../support/images.js';
import { expect, test } from './support/fixtures.js';

const openConsole = async ({ server, openPhone }) => {
  const phone = await openPhone({
    member: await server.createMember({ role: 'editor' }),
  });
  await openEditorConsole(phone);
  return phone;
};

const openCityPart = async (fixtures, { city, partName }) => {
  const phone = await openConsole(fixtures);
  await phone.tapButton(`Edit ${city.name}`);
  await phone.tapButton(new RegExp(`^${partName}`));
  return phone;
};

test('Editor publishes a city', async ({ server, openPhone }) => {
  test.slow();
  const editor = await openConsole({ server, openPhone });
  await editor.tapButton('Add a city');
  await editor.pickCity('Choose from the world list', 'Vienna');
  await importElements(server, 'Vienna', SAMPLE_ELEMENTS);

  await editor.tapButton(/^Place source/);
  await editor.getByRole('checkbox', /^Kaffeehaus Amsel/).click();
  await editor.getField('Name, street or cuisine').fill('LOWEN');
  await expect(editor.page.getByTestId('candidate-row')).toHaveCount(1);
  await editor.getByRole('checkbox', /^Café Löwenzahn/).click();
  await editor.tapButton('Import 2 places');

  await editor.tapButton('Finish 2 drafts');
  await editor.getField('Editor tip').fill('Take a newspaper to your table.');
  await editor.tapButton('Publish');
  await expect(editor.getText('Add this before you publish')).toBeVisible();
  await editor.getField('Address').fill('Amselgasse 2');
  await editor.tapButton('Publish');
  await expect(editor.getText('Draft 2 of 2')).toBeVisible();
  await expect(editor.getText('08:00–20:00')).toHaveCount(6);
  await editor.getField('Editor tip').fill('The terrace gets the morning sun.');
  await editor.tapButton('Publish');
  await expect(editor.getByRole('tab', 'Published 2')).toBeVisible();
  await editor.tapButton('Back');

  await editor.tapButton(/^Introduction and cover/);
  await editor.pickPhoto('Add a cover', {
    name: 'cover.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await editor.getField('Introduction').fill('A ring of coffee houses.');
  await editor.tapButton('Save');
  await expect(editor.getText('Written · Own cover')).toBeVisible();

  await editor.tapButton(/^Essentials/);
  await editor.tapButton('Add a number');
  await editor.getByRole('radio', 'Emergency').click();
  await editor.getField('Name').fill('Police and ambulance');
  await editor.getField('Number').fill('112');
  await editor.tapButton('Save');
  await expect(editor.getButton(/^Police and ambulance/)).toBeVisible();
  await editor.tapButton('Back');

  await editor.tapButton('Preview');
  await expect(editor.getText('A ring of coffee houses.')).toBeVisible();
  await editor.tapButton('Back');
  await editor.tapButton('Feature');
  await expect(editor.getButton('Unfeature')).toBeVisible();

  const member = await openPhone({ member: await server.createMember() });
  await member.openTab('Guides');
  await member.tapButton('Open the Vienna guide');
  await member.openTab('Eat & Drink');
  await expect(member.page.getByTestId('place-row')).toHaveText([
    /Kaffeehaus Amsel.*Amselgasse 2.*Take a newspaper/,
    /Café Löwenzahn.*Blumenstraße 4.*morning sun/,
  ]);
  await member.tapButton('Essentials');
  await expect(member.getButton('Call 112')).toBeVisible();
});

test('Editor creates a city by hand, with decimal commas', async ({
  server,
  openPhone,
}) => {
  const phone = await openConsole({ server, openPhone });
  await phone.tapButton('Add a city');
  await phone.tapDialogButton('Enter one by hand');
  await phone.getField('Name').fill('Hallstatt');
  await phone.getField('Position').fill('47,5622 13,6493');
  await expect(phone.getText('Read as 47.5622, 13.6493')).toBeVisible();
  await phone.tapButton('Country');
  await phone.getField('Search the list').fill('austri');
  await phone.getByRole('radio', 'Austria').click();
  await expect(phone.getText('Vienna time')).toBeVisible();
  await phone.tapButton('Create city');
  await expect(phone.getText('0 of 4 steps done')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('Edit Hallstatt')).toBeVisible();
});

test('Editor deletes an unused city', async ({ server, openPhone }) => {
  const { city } = await createEditedCity(server, { name: 'Amselberg' });
  const phone = await openCityPart(
    { server, openPhone },
    { city, partName: 'Delete city' },
  );
  await phone.tapDialogButton('Delete');
  await expect(phone.getButton('Edit Barcelona')).toBeVisible();
  await expect(phone.getButton('Edit Amselberg')).toHaveCount(0);
});

test('Editor is offered to unfeature a city that cannot be deleted', async ({
  server,
  openPhone,
}) => {
  const phone = await openCityPart(
    { server, openPhone },
    { city: { name: 'Lisbon' }, partName: 'Delete city' },
  );
  await expect(phone.getText('Members have homes there.')).toBeVisible();
  await phone.tapDialogButton('Unfeature');
  await expect(phone.getButton('Feature')).toBeVisible();
});

test('A previewed draft does not stay in Guides', async ({
  server,
  openPhone,
}) => {
  const { city } = await createEditedCity(server, { name: 'Amselberg' });
  const phone = await openCityPart(
    { server, openPhone },
    { city, partName: 'Preview' },
  );
  await expect(phone.getButton('Search Amselberg')).toBeVisible();
  for (let depth = 3; depth > 0; depth--) await phone.tapButton('Back');
  await phone.openTab('Guides');
  await expect(phone.getButton('Open the Barcelona guide')).toBeVisible();
  await expect(phone.getButton('Open the Amselberg guide')).toHaveCount(0);
});

test('A featured guide stays on the phone when the session ends in its console', async ({
  server,
  openPhone,
}) => {
  const phone = await openCityPart(
    { server, openPhone },
    { city: { name: 'Barcelona' }, partName: 'Preview' },
  );
  await phone.getButton('Search Barcelona').waitFor();
  await server.db.query('DELETE FROM sessions');
  await phone.tapButton('Guides on this phone');
  await expect(phone.getButton('Open the Barcelona guide')).toBeVisible();
});

test('Editor adds a place by hand after correcting its position', async ({
  server,
  openPhone,
}) => {
  const { city, readGuide } = await createEditedCity(server);
  const phone = await openCityPart(
    { server, openPhone },
    { city, partName: 'Places in the guide' },
  );
  await phone.tapButton('Add places');
  await phone.tapDialogButton('Add a place by hand');
  await phone.getField('Name').fill('Altstadt');
  await phone.openTab('Neighborhoods');
  await phone.getByRole('radio', 'Historic quarter').click();
  await phone.getField('Position').fill('16.37, 48.21');
  await phone.getField('Editor tip').fill('Walk it before nine.');
  await phone.getField('Address').fill('Inside the Ring');
  await phone.getField('Good for').fill('Cafés, Museums');
  await phone.tapButton('Publish');
  await expect(phone.getText('These look swapped.')).toBeVisible();
  await phone.getField('Position').fill('48.21, 16.37');
  await phone.tapButton('Publish');
  await expect(phone.getButton(/^Altstadt/)).toBeVisible();
  expect((await readGuide()).places).toMatchObject([
    { lat: 48.21, goodFor: ['Cafés', 'Museums'] },
  ]);
});

test('Editor reorders, removes and restores places', async ({
  server,
  openPhone,
}) => {
  const { city, createPlace, listPlaces } = await createEditedCity(server);
  for (const name of ['Amsel', 'Fink']) await createPlace({ name });
  const phone = await openCityPart(
    { server, openPhone },
    { city, partName: 'Places in the guide' },
  );
  await phone.tapButton('Change the order');
  await phone.tapButton('Move Amsel down');
  await expect(phone.getButton('Move Amsel down')).toBeDisabled();
  await phone.tapButton('Done');
  await phone.tapButton('Options for Fink');
  await phone.tapDialogButton('Remove');
  await expect(phone.getText('Remove Fink?')).toBeVisible();
  await phone.tapDialogButton('Remove');
  await phone.openTab('Removed 1');
  await phone.tapButton('Options for Fink');
  await phone.tapDialogButton('Restore as a draft');
  await phone.openTab('Drafts 1');
  await phone.tapButton('Publish 1 ready draft');
  await expect(phone.getByRole('tab', 'Published 2')).toBeVisible();
  expect((await listPlaces()).map(place => place.name)).toEqual([
    'Fink',
    'Amsel',
  ]);
});

test("Editor's phrase is added to another editor's concurrent change", async ({
  server,
  openPhone,
}) => {
  const { editor, city, cityPath } = await createEditedCity(server);
  const phone = await openCityPart(
    { server, openPhone },
    { city, partName: 'Essentials' },
  );
  await phone.tapButton('Add a phrase');
  await phone.getField('In English').fill('Thank you');
  await phone.getField('In the local language').fill('Danke');
  await phone.page.route(
    '**/essentials',
    async route => {
      await editor.put(`${cityPath}/essentials`, {
        ...city.essentials,
        phrases: [{ english: 'Help', local: 'Hilfe' }],
      });
      await route.continue();
    },
    { times: 1 },
  );
  await phone.tapButton('Save');
  await expect(phone.getText('Another editor just changed')).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getButton(/Hilfe|Danke/)).toHaveCount(2);
});
