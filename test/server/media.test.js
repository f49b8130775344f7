import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY_MS } from '../../common/dates.js';
import { MAX_IMAGE_BYTES } from '../../common/limits.js';
import { deleteUnusedImages } from '../../server/features/media/jobs.js';
import { createCanvas, createJpeg, uploadImage } from '../support/images.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.createMember();
});

const uploadPhoto = (content, fields) =>
  member.uploadFile(content, { kind: 'profile', ...fields });

const readServedMetadata = async imageUrl =>
  sharp((await member.get(imageUrl)).body).metadata();

describe('a 400×300 JPEG with orientation 6 and GPS tags', () => {
  const uploadRotatedPhoto = async () => {
    const content = await createCanvas({ width: 400, height: 300 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    return readServedMetadata((await uploadPhoto(content)).body.imageUrl);
  };

  test('is served upright', async () => {
    expect(await uploadRotatedPhoto()).toMatchObject({
      width: 300,
      height: 400,
    });
  });

  test('is served without metadata', async () => {
    const { exif, xmp, iptc, icc, orientation } = await uploadRotatedPhoto();
    expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
  });
});

test.each([
  ['full', 2048],
  ['medium', 960],
  ['small', 360],
])('size %s is %i pixels wide', async (size, expectedWidth) => {
  const { imageUrl } = await uploadImage(member, 'profile', {
    width: 2400,
    height: 600,
  });
  expect((await readServedMetadata(`${imageUrl}?size=${size}`)).width).toBe(
    expectedWidth,
  );
});

test.each([
  ['grayscale JPEG', canvas => canvas.toColourspace('b-w').jpeg()],
  ['CMYK JPEG', canvas => canvas.toColourspace('cmyk').jpeg()],
  [
    '16-bit PNG with alpha',
    canvas => canvas.ensureAlpha(0.5).toColourspace('rgb16').png(),
  ],
])('a %s is accepted', async (_description, encodeCanvas) => {
  expect(
    (await uploadPhoto(await encodeCanvas(createCanvas()).toBuffer())).body,
  ).toMatchObject({ width: 40, height: 30 });
});

test.each([
  [
    'an SVG',
    async () =>
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['text', async () => 'not an image'],
  ['an empty file', async () => ''],
  [
    'a truncated JPEG',
    async () =>
      (await createJpeg({ width: 900, height: 900 })).subarray(0, 900),
  ],
])('%s labelled as a JPEG is refused', async (_description, createContent) => {
  expect((await uploadPhoto(await createContent())).body.error.code).toBe(
    'imageUnreadable',
  );
});

test('a file over 25 MB is refused', async () => {
  expect(
    (await uploadPhoto(Buffer.alloc(MAX_IMAGE_BYTES + 1))).body.error.code,
  ).toBe('imageTooLarge');
});

test('an image over 60 megapixels is refused', async () => {
  expect(
    (await uploadPhoto(await createJpeg({ width: 8000, height: 7501 }))).body
      .error.code,
  ).toBe('imageTooLarge');
});

test('a repeated upload id stores one image', async () => {
  const id = randomUUID();
  await uploadPhoto(await createJpeg(), { id });
  await uploadPhoto(await createJpeg(), { id });
  expect(
    (
      await server.db.query('SELECT id FROM media WHERE owner_id = $1', [
        member.id,
      ])
    ).rows,
  ).toEqual([{ id }]);
});

test("the id of another member's image is refused", async () => {
  const { id } = await uploadImage(await server.createMember(), 'profile');
  expect((await uploadPhoto(await createJpeg(), { id })).status).toBe(400);
});

test('an unattached upload is hidden from other members', async () => {
  const { imageUrl } = await uploadImage(
    await server.createMember(),
    'profile',
  );
  expect((await member.get(imageUrl)).status).toBe(404);
});

test('a member cannot upload a cover', async () => {
  expect(
    (await uploadPhoto(await createJpeg(), { kind: 'cover' })).status,
  ).toBe(403);
});

describe('the cleanup job, two days later', () => {
  const runCleanup = () => {
    server.clock.setTime(Date.now() + 2 * DAY_MS);
    return deleteUnusedImages(null, server.context);
  };

  test('deletes an unattached upload', async () => {
    const { imageUrl } = await uploadImage(member, 'profile');
    await runCleanup();
    expect((await member.get(imageUrl)).status).toBe(404);
  });

  test('keeps a profile photo', async () => {
    const { id, imageUrl } = await uploadImage(member, 'profile');
    await member.put('/v1/me/profile', {
      displayName: 'Ana',
      homeCityId: await server.findCityId('Lisbon'),
      photoId: id,
    });
    await runCleanup();
    expect((await member.get(imageUrl)).status).toBe(200);
  });
});
