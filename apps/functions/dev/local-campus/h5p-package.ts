import type { VideoQuestion } from '@hoverbook/core/lesson-video';
import { strToU8, zipSync } from 'fflate';
import type { SampleVideo } from '../sample-campus/sample-course';
import { encodeEntities } from './lesson-html';

const YOUTUBE_FILE = { path: 'https://www.youtube.com/watch?v=sample', mime: 'video/YouTube' };
/** Fixed, so that every range request reads the same bytes. */
const MODIFICATION_TIME = '2027-01-01T12:00:00Z';

function createOutcome({ message, seekToS }: VideoQuestion['wrongOutcome']): object {
  return { message: encodeEntities(message ?? ''), seekTo: seekToS ?? undefined };
}

function createQuestionInteraction(question: VideoQuestion): object {
  const answers = question.options.map(({ text, isCorrect }) => ({
    text: encodeEntities(text),
    correct: isCorrect,
  }));
  return {
    duration: { from: question.positionS, to: question.positionS },
    pause: true,
    action: {
      library: 'H5P.MultiChoice 1.16',
      subContentId: question.id,
      params: { question: encodeEntities(question.text), answers },
    },
    adaptivity: {
      requireCompletion: question.requiresCorrectAnswer,
      correct: createOutcome(question.correctOutcome),
      wrong: createOutcome(question.wrongOutcome),
    },
  };
}

function createCaptionInteraction({ fromS, toS, text }: SampleVideo['captions'][number]): object {
  return {
    duration: { from: fromS, to: toS - 1 },
    action: { library: 'H5P.Text 1.1', params: { text: encodeEntities(text) } },
  };
}

export function createH5pPackage(video: SampleVideo | undefined): Uint8Array {
  const file = video ? { path: `videos/${video.fileName}`, mime: 'video/mp4' } : YOUTUBE_FILE;
  const interactions = [
    ...(video?.questions ?? []).map(createQuestionInteraction),
    ...(video?.captions ?? []).map(createCaptionInteraction),
  ];
  const content = { interactiveVideo: { video: { files: [file] }, assets: { interactions } } };
  return zipSync(
    {
      'h5p.json': strToU8(JSON.stringify({ mainLibrary: 'H5P.InteractiveVideo' })),
      'content/content.json': strToU8(JSON.stringify(content)),
    },
    { mtime: MODIFICATION_TIME },
  );
}
