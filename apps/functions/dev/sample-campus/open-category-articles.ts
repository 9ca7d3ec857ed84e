import {
  createArticle,
  createHeading,
  createList,
  createParagraph,
  createSampleMedia,
  createTable,
} from './sample-course';

export const SUBCATEGORIES_ARTICLE = createArticle(
  createParagraph(
    'The open category covers low-risk flights that need no authorisation. The closer you fly to people, the lighter the drone must be.',
  ),
  createTable([
    ['Subcategory', 'Drone', 'Where you fly'],
    ['A1', 'C0 and C1', 'Near people, never over crowds'],
    ['A2', 'C2, under 4 kg', '30 m from uninvolved people'],
    ['A3', 'Under 25 kg', '150 m from built-up areas'],
  ]),
  createHeading('Getting the A2 certificate'),
  ...createList('numbered', [
    'Pass the A1/A3 online exam.',
    'Complete practical self-training and declare it.',
    'Pass the additional theory exam.',
  ]),
);

export const LIMITS_ARTICLE = createArticle(
  createHeading('Height'),
  {
    type: 'paragraph',
    spans: [
      { text: 'Stay within ' },
      { text: '120 m', isBold: true },
      { text: ' of the closest point of the surface. Your controller shows height above the ' },
      { text: 'take-off point', isItalic: true },
      { text: ', which is not the same over a slope.' },
    ],
  },
  {
    type: 'image',
    media: createSampleMedia('distance-limits.png'),
    altText: 'A drone below the 120 m limit and 30 m away from people',
  },
  createHeading('Distance from people'),
  ...createList('bulleted', [
    'Keep 30 m horizontally from uninvolved people.',
    'In low-speed mode you can reduce this to 5 m, after assessing the weather and the site.',
    'Never fly over an assembly of people.',
  ]),
  {
    type: 'quote',
    spans: [{ text: 'The 1:1 rule: stay at least as far from people as you are high.' }],
  },
  { type: 'divider' },
  {
    type: 'paragraph',
    spans: [
      { text: 'The limits are in ' },
      {
        text: 'Regulation (EU) 2019/947',
        linkUrl: 'https://eur-lex.europa.eu/eli/reg_impl/2019/947/oj',
      },
      { text: '.' },
    ],
  },
);

export const PRIVACY_ARTICLE = createArticle(
  createParagraph('A picture in which a person can be identified is personal data.'),
  ...createList('bulleted', [
    'Record only what the job needs.',
    'Tell people nearby who is filming and why.',
    'Blur faces and number plates before you publish.',
  ]),
);

export const BATTERIES_ARTICLE = createArticle(
  createParagraph(
    'Cold raises the internal resistance of a lithium battery. Its voltage then drops under load, and the drone can start landing with charge still showing.',
  ),
  createHeading('Before a cold flight'),
  ...createList('numbered', [
    'Keep the batteries warm until take-off.',
    'Hover for a minute and watch the cell voltages.',
    'Plan a shorter flight, and land with a larger reserve.',
  ]),
);

export const METAR_ARTICLE = createArticle(
  createParagraph('A METAR is the routine weather observation of an aerodrome.'),
  { type: 'code', text: 'LEMD 160900Z 32012G22KT 9999 FEW030 08/01 Q1021' },
  createHeading('Group by group'),
  createTable([
    ['Group', 'Meaning'],
    ['160900Z', 'Day 16, 09:00 UTC'],
    ['32012G22KT', 'Wind from 320° at 12 kt, gusts of 22 kt'],
    ['9999', 'Visibility of 10 km or more'],
    ['FEW030', 'A few clouds at 3,000 ft'],
    ['08/01', 'Temperature 8 °C, dew point 1 °C'],
  ]),
  createHeading('What matters most', 2),
  createParagraph(
    'Compare the gusts, not the mean wind, with the limit of your drone. Expect fog when the temperature falls close to the dew point.',
  ),
);
