import {
  createArticle,
  createHeading,
  createList,
  createParagraph,
  createSampleMedia,
  createTable,
  type SampleCourse,
} from './sample-course';

const LABEL_ARTICLE = createArticle(
  createParagraph('The label states the conditions under which a product is authorised.'),
  createHeading('Check before every job'),
  ...createList('numbered', [
    'The crop and the pest are listed.',
    'Aerial application is authorised for the product.',
    'The dose per hectare and the water volume are within the stated range.',
    'You can keep the buffer zones to water and to homes.',
  ]),
);

const DRIFT_ARTICLE = createArticle(
  createParagraph(
    'Drift is spray that lands outside the plot. Small droplets cover the leaf better, but they fall slowly and the wind carries them further.',
  ),
  createTable([
    ['Droplets', 'Coverage', 'Drift'],
    ['Fine', 'Best', 'High'],
    ['Medium', 'Good', 'Moderate'],
    ['Coarse', 'Lower', 'Low'],
  ]),
  createHeading('Reducing drift'),
  ...createList('bulleted', [
    'Use the coarsest droplets that the label allows.',
    'Fly low and at a steady speed.',
    'Stop when the wind rises or turns towards a sensitive area.',
  ]),
  createHeading('Try it'),
  { type: 'embed' },
);

export const SPRAYING_COURSE: SampleCourse = {
  id: '3',
  title: 'Agricultural spraying',
  modules: [
    {
      id: '31',
      title: 'Products and equipment',
      lessons: [
        { id: '301', title: 'Reading a product label', content: LABEL_ARTICLE, done: true },
        {
          id: '302',
          title: 'Flow calibration record',
          content: { kind: 'assignment', status: 'submitted' },
          dueInDays: -2,
          done: true,
        },
        { id: '303', title: 'Nozzles and drift', content: DRIFT_ARTICLE },
        { id: '304', title: 'Tank mix simulator', content: { kind: 'campus-page' } },
      ],
    },
    {
      id: '32',
      title: 'In the field',
      lessons: [
        {
          id: '305',
          title: 'Airflow around farm buildings',
          content: { kind: 'video', media: createSampleMedia('wind-and-turbulence.mp4') },
        },
        {
          id: '306',
          title: 'Map the buffer zones of a plot',
          content: { kind: 'assignment', status: 'to-do' },
          dueInDays: -1,
        },
        {
          id: '307',
          title: 'Write an application report',
          content: { kind: 'assignment', status: 'draft' },
          dueInDays: 12,
        },
        {
          id: '308',
          title: 'Planning a spraying day',
          content: { kind: 'live-class' },
          completion: 'none',
          startsInMin: 4 * 24 * 60,
        },
        {
          id: '309',
          title: 'Final test',
          content: { kind: 'quiz', status: 'to-do' },
          dueInDays: 30,
          requiredLessonId: '307',
        },
      ],
    },
  ],
};
