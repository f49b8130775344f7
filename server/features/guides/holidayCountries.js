// The countries whose public holidays opening_hours knows. The library has no query for this, and
// prints to stderr when it parses PH for any other country. A test compares this list with it.
export const HOLIDAY_COUNTRY_CODES = new Set(
  `AR AT AU BE BG BR BY CA CH CI CN CZ DE DK EE ES FI FR GE GG GI GR HR HU IE IM IT JE
   JP LT LU LV MC MD MT MX NA NF NL NO NZ PL PM PT RO RS RU SE SI SJ SK SM UA US VN ZA`.split(
    /\s+/,
  ),
);
