import { parseInteractiveVideo } from './h5p-video.rules';

const TRUE_FALSE = { question: '<p>Is it legal?</p>', correct: 'false' };

function buildInteraction(library, params, fields = {}) {
  return { duration: { from: 5, to: 8 }, action: { library: `${library} 1.0`, params }, ...fields };
}

function parseVideo({ interactions = [], path = 'videos/a.mp4', summary, override }) {
  return parseInteractiveVideo({
    interactiveVideo: { video: { files: [{ path }] }, assets: { interactions }, summary },
    override,
  });
}

function parseQuestions(library, params, fields) {
  return parseVideo({ interactions: [buildInteraction(library, params, fields)] }).questions;
}

describe('parseInteractiveVideo', () => {
  it('removes the editor’s suffix from the video path', () => {
    expect(parseVideo({ path: 'videos/a.mp4#tmp' }).url).toBe('videos/a.mp4');
  });

  it.each([
    'https://www.youtube.com/watch?v=a',
    'https://youtu.be/a',
    'https://vimeo.com/1',
    'https://school.cloud.panopto.eu/Viewer.aspx',
  ])('marks %s as campus-only', (path) => {
    expect(parseVideo({ path })).toEqual({ status: 'campus-only', reason: 'external-player' });
  });

  it.each([
    ['another scored type', { interactions: [buildInteraction('H5P.Blanks', {})] }],
    ['a summary task', { summary: { task: { params: { summaries: [{ summary: ['a'] }] } } } }],
    ['a malformed question', { interactions: [buildInteraction('H5P.MultiChoice', {})] }],
    [
      'a question about an image',
      {
        interactions: [
          buildInteraction('H5P.TrueFalse', {
            ...TRUE_FALSE,
            media: { type: { library: 'H5P.Image 1.1' } },
          }),
        ],
      },
    ],
  ])('marks a video with %s as campus-only', (_name, content) => {
    expect(parseVideo(content)).toEqual({ status: 'campus-only', reason: 'unsupported-content' });
  });

  it.each([
    [undefined, 'none'],
    [{ preventSkippingMode: 'forward' }, 'forward'],
    [{ preventSkipping: true }, 'both'],
  ])('reads override %j as seek restriction "%s"', (override, seekRestriction) => {
    expect(parseVideo({ override }).seekRestriction).toBe(seekRestriction);
  });

  it('converts a text interaction to a caption', () => {
    const { captions } = parseVideo({
      interactions: [buildInteraction('H5P.Text', { text: '<p>Look up</p>' })],
    });

    expect(captions).toEqual([{ fromS: 5, toS: 9, text: 'Look up' }]);
  });

  it('reads the string "false" as the correct answer', () => {
    const [{ options }] = parseQuestions('H5P.TrueFalse', TRUE_FALSE);

    expect(options).toMatchObject([
      { text: 'True', isCorrect: false },
      { text: 'False', isCorrect: true },
    ]);
  });

  it.each([
    ['auto', [true, false], 'single'],
    ['auto', [true, true], 'multiple'],
    ['auto', [false, false], 'multiple'],
    ['multi', [true, false], 'multiple'],
    ['single', [true, true], 'single'],
  ])('reads type "%s" with correct answers %j as %s selection', (type, correctFlags, selection) => {
    const answers = correctFlags.map((correct) => ({ text: 'Answer', correct }));

    expect(
      parseQuestions('H5P.MultiChoice', { question: 'Which?', answers, behaviour: { type } }),
    ).toMatchObject([{ selection }]);
  });
});

describe('a single-choice set', () => {
  const choice = { question: 'Which?', answers: ['Correct', 'Wrong'] };

  it('does not always show the correct answer first', () => {
    const questions = parseQuestions('H5P.SingleChoiceSet', { choices: Array(64).fill(choice) });

    expect(new Set(questions.map(({ options }) => options[0].text))).toEqual(
      new Set(['Correct', 'Wrong']),
    );
  });

  it('gives each question its own id and skips an unused entry', () => {
    const questions = parseQuestions('H5P.SingleChoiceSet', { choices: [choice, choice, {}] });

    expect(questions.map(({ id }) => id)).toEqual(['interaction-0', 'interaction-0-1']);
  });

  it('seeks only after its last question', () => {
    const questions = parseQuestions(
      'H5P.SingleChoiceSet',
      { choices: [choice, choice] },
      { adaptivity: { wrong: { seekTo: 2 } } },
    );

    expect(questions.map(({ wrongOutcome }) => wrongOutcome.seekToS)).toEqual([null, 2]);
  });
});
