import sharp from 'sharp';
import { uploadImage } from '../../support/images.js';
import {
  buildPostcardBody,
  createAuthorAndFollower,
  listPostcardPushes,
  publishPostcard,
} from '../../support/postcards.js';
import { waitForJobs } from '../../support/waitUntil.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();
let author, follower, postcard, postcardUrl;

beforeEach(async () => {
  ({ author, follower } = await createAuthorAndFollower(server));
  postcard = await publishPostcard(server, author);
  postcardUrl = `/v1/postcards/${postcard.id}`;
});

const buildEdit = () =>
  buildPostcardBody(server, author, {
    photoId: postcard.photoId,
    caption: 'Blue hour',
    template: 'stamp',
  });

const listImageStatuses = ({ photoUrl, renderUrl }) =>
  Promise.all(
    [photoUrl, renderUrl].map(async url => (await author.get(url)).status),
  );

describe('edit', () => {
  test('followers see the new content', async () => {
    const edit = await buildEdit();
    await author.put(postcardUrl, edit);

    expect((await follower.get(postcardUrl)).body.postcard).toMatchObject({
      caption: 'Blue hour',
      template: 'stamp',
      renderUrl: `/v1/media/${edit.renderId}`,
    });
  });

  test('only the replaced image is deleted', async () => {
    await author.put(postcardUrl, await buildEdit());

    expect(await listImageStatuses(postcard)).toEqual([200, 404]);
  });

  test('a repeated edit keeps both images', async () => {
    const edit = await buildEdit();
    await author.put(postcardUrl, edit);
    const { body } = await author.put(postcardUrl, edit);

    expect(await listImageStatuses(body.postcard)).toEqual([200, 200]);
  });

  test('an edit sends no push', async () => {
    await waitForJobs(server.db);
    await author.put(postcardUrl, await buildEdit());
    await waitForJobs(server.db);

    expect(listPostcardPushes(server, postcard.id)).toHaveLength(1);
  });

  test('another member cannot edit', async () => {
    const edit = await buildPostcardBody(server, follower);

    expect((await follower.put(postcardUrl, edit)).status).toBe(404);
    expect((await author.get(postcardUrl)).body.postcard).toEqual(postcard);
  });
});

describe.each([
  ['publishing', body => author.post('/v1/postcards', body)],
  ['an edit', body => author.put(postcardUrl, body)],
])('%s erases the edges that the preview hid', (_action, savePostcard) => {
  test.each([
    [
      { width: 90, height: 200 },
      { width: 90, height: 120 },
    ],
    [
      { width: 400, height: 90 },
      { width: 160, height: 90 },
    ],
    [
      { width: 120, height: 90 },
      { width: 120, height: 90 },
    ],
  ])('a photo of %j is served as %j', async (size, expectedSize) => {
    const { id, imageUrl } = await uploadImage(author, 'postcard', size);
    await savePostcard(
      await buildPostcardBody(server, author, { photoId: id }),
    );
    const { body } = await follower.get(imageUrl);

    expect(await sharp(body).metadata()).toMatchObject(expectedSize);
  });
});

describe('delete', () => {
  test('the postcard leaves the feed, the profile and its page', async () => {
    await author.delete(postcardUrl);

    expect((await follower.get('/v1/postcards')).body.items).toEqual([]);
    expect(
      (await author.get(`/v1/members/${author.id}/postcards`)).body.items,
    ).toEqual([]);
    expect((await follower.get(postcardUrl)).status).toBe(404);
  });

  test('both images are deleted', async () => {
    await author.delete(postcardUrl);

    expect(await listImageStatuses(postcard)).toEqual([404, 404]);
  });

  test('a repeated deletion succeeds', async () => {
    await author.delete(postcardUrl);

    expect((await author.delete(postcardUrl)).status).toBe(204);
  });

  test('another member cannot delete', async () => {
    expect((await follower.delete(postcardUrl)).status).toBe(404);
    expect((await author.get(postcardUrl)).status).toBe(200);
  });
});

describe('export', () => {
  test('the author gets the render as a JPEG of full width', async () => {
    const { photo } = (await author.get(`${postcardUrl}/export`)).body;
    const content = Buffer.from(photo.uri.split(',')[1], 'base64');

    expect(await sharp(content).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1080,
    });
  });

  test('another member cannot export', async () => {
    expect((await follower.get(`${postcardUrl}/export`)).status).toBe(404);
  });
});
