// Countries that write the house number before the street.
const NUMBER_FIRST_COUNTRIES = new Set(
  'AU CA DZ FR GB GH HK IE IN JM KE LK LU MA MC MT MY NG NZ PH PK SG SN TH TN US VN ZA'.split(
    ' ',
  ),
);

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

// A Japanese address names nested areas and a block, not a street.
const formatBlockAddress = getPart => {
  const district = joinParts(['quarter', 'neighbourhood'].map(getPart), '');
  if (!district) return getPart('full');
  const numbers = joinParts(['block_number', 'housenumber'].map(getPart), '-');
  const area = joinParts([getPart('city'), getPart('suburb'), district], '');
  return joinParts([area, numbers], /\d$/.test(area) ? '-' : '');
};

const formatStreetAddress = (getPart, countryCode) => {
  const street = getPart('street') ?? getPart('place');
  if (!street) return '';
  const number = getPart('housenumber');
  return joinParts(
    NUMBER_FIRST_COUNTRIES.has(countryCode)
      ? [number, street]
      : [street, number],
    ' ',
  );
};

/** Returns the address in OpenStreetMap `tags`, or '' if they name no street or area. */
export const formatAddress = (tags, countryCode) => {
  const getPart = name => tags[`addr:${name}`] ?? tags[`contact:${name}`];
  return (
    (countryCode === 'JP' && formatBlockAddress(getPart)) ||
    formatStreetAddress(getPart, countryCode) ||
    (getPart('full') ?? '')
  );
};
