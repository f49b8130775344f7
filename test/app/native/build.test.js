import fs from 'node:fs';
import { transformFileSync } from '@babel/core';
import { FONTS } from '../../../src/constants/theme';

describe('the release entry', () => {
  const compileEntry = apiUrl => {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      WRENWAY_API_URL: apiUrl,
    });
    return transformFileSync('index.js').code;
  };

  afterEach(() => jest.restoreAllMocks());

  test('contains the configured API origin', () => {
    expect(compileEntry('https://api.example.com/')).toContain(
      '"https://api.example.com"',
    );
  });

  test.each([
    undefined,
    'api.example.com',
    'http://api.example.com',
    'https://example.com/api',
  ])('does not compile with WRENWAY_API_URL=%s', apiUrl => {
    expect(() => compileEntry(apiUrl)).toThrow(
      'WRENWAY_API_URL must be an https origin',
    );
  });
});

describe.each(Object.values(FONTS))('the font %s', fontName => {
  test('is bundled in a file of its PostScript name', () => {
    const font = fs.readFileSync(`src/native/assets/fonts/${fontName}.ttf`);
    // TrueType stores names in big-endian UTF-16.
    expect(font.includes(Buffer.from(fontName, 'utf16le').swap16())).toBe(true);
  });

  test('is registered on iOS', () => {
    expect(fs.readFileSync('ios/Wrenway/Info.plist', 'utf8')).toContain(
      `<string>fonts/${fontName}.ttf</string>`,
    );
  });
});
