import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { classifyRecords } from '../../server/features/place-import/buildCandidates.js';
import { listExportRecords } from '../../server/features/place-import/exportRecords.js';
import { readExportFile } from '../../server/features/place-import/readExportFile.js';
import { buildOverpassQuery } from '../../server/features/place-import/tagRules.js';
import {
  buildExport,
  buildNode,
  importContent,
  importElements,
  VIENNA,
  withExportFile,
} from '../support/editor.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const SUPPORTED_FORMATS = /Overpass JSON .* overpass-turbo GeoJSON/;

/** Runs the command as npm does when it is called in the directory of the file. */
const runImportCommand = (cityQuery, content) =>
  withExportFile(
    content,
    filePath =>
      promisify(execFile)(
        process.execPath,
        ['server/commands/importPlaces.js', cityQuery, path.basename(filePath)],
        {
          env: {
            ...process.env,
            DATABASE_URL: server.databaseUrl,
            INIT_CWD: path.dirname(filePath),
          },
        },
      ),
    'export (1).txt',
  );

describe('the command', () => {
  test('prints the counts and the reasons, whatever the file extension', async () => {
    const content = buildExport([buildNode(101), buildNode(102, { name: '' })]);
    expect((await runImportCommand('Vienna', content)).stdout).toBe(
      'City: Vienna, Austria\nAdded: 1\nUpdated: 0\nUnchanged: 0\nSkipped: 1\n  1 no name: node/102\n',
    );
  });

  test('exits with status 1 and one line for a refused file', async () => {
    await expect(runImportCommand('Vienna', '')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^places:import failed: .* is empty\.\n$/),
    });
  });
});

describe('the city argument', () => {
  test.each([
    'wien',
    'Vienna, Austria',
    'vienna at',
    'Vienna, Vienna, Austria',
  ])('%j selects Vienna in Austria', async cityQuery => {
    const { city } = await importElements(server, cityQuery, [buildNode(1)]);
    expect(city.id).toBe(await server.findCityId('Vienna'));
  });

  test.each([
    [
      'Springfield',
      /ambiguous.*"Springfield, Illinois, United States" +[\da-f-]{36}/s,
    ],
    ['Lisbon, Portugal', /too far from Lisbon, Portugal \(median 22\d\d km/],
    ['Xyzzyville', /not found/],
    ['', /not found/],
  ])('%j is refused with %s', async (cityQuery, expectedMessage) => {
    await expect(
      importElements(server, cityQuery, [buildNode(1)]),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('a refused file', () => {
  test.each([
    [
      'XML',
      '<?xml version="1.0"?>\n<osm><node id="1"/></osm>',
      SUPPORTED_FORMATS,
    ],
    ['TSV', 'name\t@id\nAmsel\t1\n', SUPPORTED_FORMATS],
    ['other JSON', '[{"name": "Amsel"}]', SUPPORTED_FORMATS],
    ['JSON null', 'null', SUPPORTED_FORMATS],
    [
      'Latin-1 text',
      Buffer.from(buildExport([buildNode(1)]), 'latin1'),
      /not UTF-8/,
    ],
    ['malformed JSON', '{"elements": [1,, 2]}', /not valid JSON/],
    ['an empty result', buildExport([]), /no tagged elements/],
    [
      'only pharmacies',
      buildExport([buildNode(1, { amenity: 'pharmacy' })]),
      /no importable place:\n +1 no tag that maps/,
    ],
    [
      'a partial Overpass result',
      JSON.stringify({
        elements: [buildNode(1)],
        remark: 'runtime error: Query timed out',
      }),
      /Overpass error.*Query timed out/,
    ],
    [
      'an Overpass error page',
      '<html><p><strong style="color:#FF0000">Error</strong>: runtime error: too busy </p></html>',
      /Overpass error.*too busy/,
    ],
  ])(
    'with %s names the cause',
    async (_description, content, expectedMessage) => {
      await expect(importContent(server, 'Vienna', content)).rejects.toThrow(
        expectedMessage,
      );
    },
  );

  test('over 50 MB names the limit', async () => {
    const content = Buffer.alloc(50 * 1024 * 1024 + 1, ' ');
    await expect(withExportFile(content, readExportFile)).rejects.toThrow(
      'limit of 50 MB',
    );
  });

  test.each([
    ['missing.json', 'does not exist'],
    ['docs', 'is a directory'],
  ])('at the path %j says that it %s', async (filePath, cause) => {
    await expect(readExportFile(filePath)).rejects.toThrow(cause);
  });

  test('is reported as truncated wherever it ends', async () => {
    const content = Buffer.from(
      buildExport([buildNode(1, { name: '찻집 "A"\u0001' })]),
    );
    for (let byteCount = 1; byteCount < content.length; byteCount++)
      await expect(
        withExportFile(content.subarray(0, byteCount), readExportFile),
      ).rejects.toThrow('is truncated');
  });
});

test('an element with arbitrary values is skipped or has an id and a position', () => {
  const keys = [
    'type',
    'id',
    'lat',
    'center',
    'bounds',
    'nodes',
    'members',
    'geometry',
    'properties',
    'tags',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom('elements', 'features'),
      fc.dictionary(fc.constantFrom(...keys), fc.jsonValue()),
      (listName, values) => {
        const document = { [listName]: [{ ...buildNode(1), ...values }] };
        const invalidRecords = classifyRecords(
          listExportRecords(document),
        ).filter(
          record =>
            !record.skipReason &&
            !(record.sourceId && Number.isFinite(record.position.lat)),
        );
        expect(invalidRecords).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test("the editors' manual has the query that the console copies", async () => {
  expect(await readFile('docs/editing-guides.md', 'utf8')).toContain(
    buildOverpassQuery(VIENNA),
  );
});
