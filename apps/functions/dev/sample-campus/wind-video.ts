import type { VideoQuestion } from '@hoverbook/core/lesson-video';
import type { SampleVideo } from './sample-course';

function createOptions(texts: string[], correctIndexes: number[]): VideoQuestion['options'] {
  return texts.map((text, index) => ({
    id: String(index),
    text,
    isCorrect: correctIndexes.includes(index),
    feedback: null,
  }));
}

export const WIND_VIDEO: SampleVideo = {
  fileName: 'wind-and-turbulence.mp4',
  captions: [{ fromS: 1, toS: 5, text: 'Compare the speed of the upper and lower layers.' }],
  questions: [
    {
      id: 'wind-gradient',
      positionS: 8,
      text: 'The wind is usually stronger at 100 m than at ground level.',
      selection: 'single',
      options: createOptions(['True', 'False'], [0]),
      singlePointPassPct: null,
      requiresCorrectAnswer: false,
      correctOutcome: {
        message: 'Friction with the ground slows the lowest layer.',
        seekToS: null,
      },
      wrongOutcome: {
        message: 'The ground slows the wind, so it grows with height.',
        seekToS: null,
      },
    },
    {
      id: 'building-wake',
      positionS: 18,
      text: 'Where is the air roughest around a building?',
      selection: 'single',
      options: createOptions(
        ['On the side facing the wind', 'On the sheltered side', 'High above the roof'],
        [1],
      ),
      singlePointPassPct: null,
      requiresCorrectAnswer: true,
      correctOutcome: { message: 'Air rolls over the roof and tumbles behind it.', seekToS: null },
      wrongOutcome: { message: 'Watch what the air does after the roof.', seekToS: 10 },
    },
    {
      id: 'windy-day-plan',
      positionS: 27,
      text: 'What do you do on a windy day?',
      selection: 'multiple',
      options: createOptions(
        [
          'Keep clear of the wake of buildings',
          'Land close behind a wall',
          'Fly the outbound leg into the wind',
        ],
        [0, 2],
      ),
      singlePointPassPct: null,
      requiresCorrectAnswer: false,
      correctOutcome: { message: 'The tailwind then helps you home.', seekToS: null },
      wrongOutcome: {
        message: 'Stay in smooth air, and keep the tailwind for the way back.',
        seekToS: null,
      },
    },
  ],
};
