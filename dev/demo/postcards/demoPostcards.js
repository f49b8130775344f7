// Newest first, keyed `<memberKey>-<cityKey>`. `picture` is a travel scene or a city cover.
// After a change to anything but the tips, run updateRenders.js.
export const DEMO_POSTCARDS = {
  'yuki-seoul': {
    template: 'stamp',
    picture: 'seoul',
    caption: 'Moonrise, and the palace all to myself.',
    tips: [
      'Wear hanbok and palace entry is free.',
      'Buy a transit card at any corner shop.',
    ],
  },
  'margaret-rome': {
    template: 'classic',
    picture: 'rome',
    caption: 'Taught it for thirty years. It is much bigger than the textbook.',
    tips: [
      'Book the first entry of the day, and walk the Forum afterward.',
      'Carry a bottle. The street fountains run cold and free.',
      'Pack a scarf: churches ask for covered shoulders.',
      'Flat shoes only. The cobbles always win.',
    ],
  },
  'camila-tokyo': {
    template: 'film',
    picture: 'nightMarket',
    caption: 'Eleven nights, forty stalls, no regrets.',
    tips: [
      'Counter seats are made for eating alone. Nobody looks twice.',
      'Keep coins for the stalls, and a bag for your own trash.',
      'Check your last train before the second round.',
    ],
  },
  'ines-barcelona': {
    template: 'classic',
    picture: 'barcelona',
    orientation: 'portrait',
    caption: 'Came for the tiles, stayed for the four-hour lunch.',
    tips: [
      'Book the Sagrada Família ahead, and go late for the light.',
      'Gràcia’s squares are lovely for an evening on your own.',
      'Wear your bag in front on the metro.',
    ],
  },
  'minji-paris': {
    template: 'stamp',
    picture: 'cafeTable',
    caption: 'Eight days, nineteen bakeries. The research continues.',
    tips: [
      'Say bonjour first. It changes everything.',
      'Ask for a croissant au beurre.',
    ],
  },
  'amara-berlin': {
    template: 'film',
    picture: 'berlin',
    orientation: 'portrait',
    caption: 'Skipped the keynote for this.',
    tips: [
      'Register ahead for the Reichstag dome. What a ramp.',
      'Stamp a paper ticket before you board.',
    ],
  },
  'giulia-porto': {
    template: 'classic',
    picture: 'river',
    caption: 'Every street goes down to the river. Every street comes back up.',
    tips: [
      'Cross to Gaia for the sunset, and look back.',
      'See the tiles in São Bento station, even with no train to catch.',
    ],
  },
  'amara-lisbon': {
    template: 'stamp',
    picture: 'lisbon',
    caption: 'A whole city of staircases. I was very slow and very happy.',
    tips: ['Ride tram 28 before breakfast and you might get a seat.'],
  },
  'minji-tokyo': {
    template: 'classic',
    picture: 'tokyo',
    caption: 'My suitcase is now mostly bowls.',
    tips: [
      'Kappabashi is the street for ceramics.',
      'Look for the women-only car in the morning rush.',
    ],
  },
  'ines-rome': {
    template: 'film',
    picture: 'oldStreet',
    caption: 'Lost in Trastevere, on purpose.',
    tips: ['Have your coffee standing at the bar, like everyone else.'],
  },
  'camila-istanbul': {
    template: 'film',
    picture: 'rooftops',
    caption: 'Breakfast in Europe, second breakfast in Asia.',
    tips: ['Take the ferry to Kadıköy, and arrive hungry.'],
  },
  'ines-tokyo': {
    template: 'stamp',
    picture: 'blossoms',
    caption: 'I sat by this bridge for two hours and called it sightseeing.',
    tips: [
      'Gardens are quietest right at opening.',
      'Wear shoes that slip off easily.',
    ],
  },
  'laia-barcelona': {
    template: 'stamp',
    picture: 'beach',
    caption: 'Home, before the umbrellas multiply.',
    tips: ['Take the train up the coast for a quieter swim.'],
  },
  'lena-edinburgh': {
    template: 'film',
    picture: 'mountains',
    caption: 'Took a train north for the day. Came back on Thursday.',
    tips: ['Bring a rain jacket, whatever the sky says.'],
  },
};
