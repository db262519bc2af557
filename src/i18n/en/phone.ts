export const phone = {
  label: 'Phone number',
  required: 'Enter a phone number.',
  country: 'Country',
  countryButton: 'Country: {{country}}',
  otherCountryHint: 'For another country, type the number with + and its country code.',
  countries: {
    TH: 'Thailand',
    MM: 'Myanmar',
    KH: 'Cambodia',
    LA: 'Laos',
    VN: 'Vietnam',
    MY: 'Malaysia',
    SG: 'Singapore',
    CN: 'China',
    JP: 'Japan',
  },
};
