import type { LessonVideo, PlayableVideo } from '@hoverbook/core/lesson-video';
import { ZodError } from 'zod';
import { isQuestionLibrary, parseQuestions } from './h5p-questions.rules';
import { captionSchema, contentSchema, type Interaction } from './h5p.schema';

/** Interactions that have no score and no answer, so a grade is complete without them. */
const UNSCORED_LIBRARIES = [
  'H5P.Nil',
  'H5P.Text',
  'H5P.Table',
  'H5P.Link',
  'H5P.Image',
  'H5P.IVHotspot',
];
const EXTERNAL_PLAYER_PATTERN =
  /^https?:\/\/([^/]*\.)?(youtube|youtube-nocookie|youtu|vimeo|panopto|echo360)\./i;
const UNSUPPORTED_VIDEO: LessonVideo = { status: 'campus-only', reason: 'unsupported-content' };

function isSupported({ action }: Interaction): boolean {
  return isQuestionLibrary(action.library) || UNSCORED_LIBRARIES.includes(action.library);
}

/** H5P shows an interaction until one second after `duration.to`. */
function parseCaptions({ action, duration }: Interaction): PlayableVideo['captions'] {
  if (action.library !== 'H5P.Text') return [];
  const { text } = captionSchema.parse(action.params);
  return text === null ? [] : [{ fromS: duration.from, toS: duration.to + 1, text }];
}

function convertContent(content: unknown): LessonVideo {
  const { interactiveVideo, override } = contentSchema.parse(content);
  const { video, assets, summary } = interactiveVideo;
  const file = video.files.find(({ mime }) => mime === 'video/mp4') ?? video.files[0];
  if (!file) return UNSUPPORTED_VIDEO;
  if (EXTERNAL_PLAYER_PATTERN.test(file.path))
    return { status: 'campus-only', reason: 'external-player' };

  const hasSummaryTask = Boolean(summary?.task?.params.summaries[0]?.summary.length);
  if (hasSummaryTask || !assets.interactions.every(isSupported)) return UNSUPPORTED_VIDEO;

  return {
    status: 'playable',
    url: file.path.replace(/#tmp$/, ''),
    questions: assets.interactions
      .flatMap(parseQuestions)
      .sort((first, second) => first.positionS - second.positionS),
    captions: assets.interactions.flatMap(parseCaptions),
    seekRestriction: override.preventSkippingMode ?? (override.preventSkipping ? 'both' : 'none'),
  };
}

/**
 * Converts an H5P `content.json`. `url` is as authored, so it can be relative to the package. A
 * video with a task that the app cannot grade is `campus-only`, so no partial grade is posted.
 */
export function parseInteractiveVideo(content: unknown): LessonVideo {
  try {
    return convertContent(content);
  } catch (error) {
    if (error instanceof ZodError) return UNSUPPORTED_VIDEO;
    throw error;
  }
}
