import sharp from 'sharp';
import { POSTCARD_TEMPLATES } from '../../common/schemas/postcards.js';
import { createJpeg } from '../support/images.js';
import { expect, test } from './support/fixtures.js';
import { composePostcard, waitForPostcard } from './support/postcards.js';

// ⸻ is wider than the size estimate assumes, so the text must also shrink by measurement.
const WIDE_CAPTION = '⸻서울🌸'.repeat(70);

for (const template of POSTCARD_TEMPLATES) {
  test(`The ${template} template renders a tall photo and 280 wide characters at full width`, async ({
    server,
    openPhone,
  }) => {
    const author = await server.createMember();
    const phone = await openPhone({ member: author, deviceScaleFactor: 2 });
    await phone.tapButton('Postcards');
    await composePostcard(phone, {
      template,
      caption: WIDE_CAPTION,
      photo: await createJpeg({ width: 90, height: 160, background: 'lime' }),
    });
    await phone.tapButton('Publish');

    const { renderUrl } = await waitForPostcard(author);
    const render = sharp((await author.get(renderUrl)).body);
    expect((await render.metadata()).width).toBe(1080);
    const [red, green] = await render
      .extract({ left: 600, top: 600, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(green - red).toBeGreaterThan(200);
  });
}
