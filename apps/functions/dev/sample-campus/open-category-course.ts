import {
  BATTERIES_ARTICLE,
  LIMITS_ARTICLE,
  METAR_ARTICLE,
  PRIVACY_ARTICLE,
  SUBCATEGORIES_ARTICLE,
} from './open-category-articles';
import { createParagraph, createSampleMedia, type SampleCourse } from './sample-course';
import { WIND_VIDEO } from './wind-video';

export const OPEN_CATEGORY_COURSE: SampleCourse = {
  id: '2',
  title: 'Open category A2',
  modules: [
    {
      id: '21',
      title: 'Rules of the open category',
      lessons: [
        {
          id: '201',
          title: 'Before you start',
          content: {
            kind: 'note',
            blocks: [createParagraph('Read these lessons in order, then take the rules check.')],
          },
          completion: 'none',
        },
        { id: '202', title: 'The three subcategories', content: SUBCATEGORIES_ARTICLE, done: true },
        { id: '203', title: 'Height and distance limits', content: LIMITS_ARTICLE, done: true },
        {
          id: '204',
          title: 'Spain’s official zone map',
          content: { kind: 'link', url: 'https://drones.enaire.es/' },
          completion: 'manual',
          done: true,
        },
        {
          id: '205',
          title: 'Rules check',
          content: { kind: 'quiz', status: 'passed' },
          done: true,
        },
        {
          id: '206',
          title: 'Privacy when filming',
          content: PRIVACY_ARTICLE,
          subsectionTitle: 'Further reading',
          done: true,
        },
      ],
    },
    {
      id: '22',
      title: 'Flight performance',
      lessons: [
        { id: '207', title: 'Batteries in the cold', content: BATTERIES_ARTICLE, done: true },
        {
          id: '208',
          title: 'Site briefing sheet',
          content: {
            kind: 'file',
            media: createSampleMedia('briefing-sheet.pdf'),
            fileName: 'briefing-sheet.pdf',
            mimeType: 'application/pdf',
            byteCount: 15_095,
          },
          completion: 'manual',
          done: true,
        },
        {
          id: '209',
          title: 'Self-training declaration',
          content: { kind: 'assignment', status: 'graded' },
          dueInDays: -6,
          done: true,
        },
      ],
    },
    {
      id: '23',
      title: 'Meteorology',
      lessons: [
        {
          id: '210',
          title: 'Wind and turbulence',
          content: { kind: 'interactive-video' },
          video: WIND_VIDEO,
        },
        { id: '211', title: 'Reading a METAR', content: METAR_ARTICLE, completion: 'manual' },
        {
          id: '212',
          title: 'How fog forms',
          content: { kind: 'interactive-video' },
          completion: 'none',
        },
        { id: '213', title: 'Meteorology check', content: { kind: 'quiz', status: 'failed' } },
      ],
    },
    {
      id: '24',
      title: 'Exam preparation',
      lessons: [
        {
          id: '214',
          title: 'Reading aeronautical charts',
          content: { kind: 'live-class' },
          completion: 'none',
          startsInMin: 15,
        },
        {
          id: '215',
          title: 'Plan a survey flight',
          content: { kind: 'assignment', status: 'to-do' },
          dueInDays: 3,
        },
        {
          id: '216',
          title: 'Open category rules certificate',
          content: { kind: 'certificate' },
          completion: 'none',
          issuedDaysAgo: 12,
        },
        {
          id: '217',
          title: 'Meteorology certificate',
          content: { kind: 'certificate' },
          completion: 'none',
          requiredLessonId: '211',
        },
      ],
    },
  ],
};
