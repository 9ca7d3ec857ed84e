import { scoreAnswer } from './lesson-video';

function buildQuestion(correctIds, fields = {}) {
  const options = ['a', 'b', 'c', 'd'].map((id) => ({ id, isCorrect: correctIds.includes(id) }));
  return { options, selection: 'multiple', singlePointPassPct: null, ...fields };
}

describe('scoreAnswer', () => {
  it.each([
    [['a'], 1],
    [['b'], 0],
    [['a', 'b'], 0],
    [[], 0],
  ])('scores single selection %j as %i', (optionIds, score) => {
    expect(scoreAnswer(buildQuestion(['a'], { selection: 'single' }), optionIds)).toMatchObject({
      score,
      maxScore: 1,
    });
  });

  it.each([
    [['a', 'b'], 2, true],
    [['a'], 1, false],
    [['a', 'a'], 1, false],
    [['a', 'b', 'c'], 1, false],
    [['c', 'd'], 0, false],
  ])('scores multiple selection %j as %i', (optionIds, score, isCorrect) => {
    expect(scoreAnswer(buildQuestion(['a', 'b']), optionIds)).toEqual({
      score,
      maxScore: 2,
      isCorrect,
    });
  });

  it.each([
    [50, 1],
    [51, 0],
  ])(
    'scores half of a single-point question with a pass mark of %i %% as %i',
    (singlePointPassPct, score) => {
      expect(scoreAnswer(buildQuestion(['a', 'b'], { singlePointPassPct }), ['a'])).toMatchObject({
        score,
        maxScore: 1,
      });
    },
  );

  it('accepts an empty selection when no option is correct', () => {
    expect(scoreAnswer(buildQuestion([]), []).isCorrect).toBe(true);
  });
});
