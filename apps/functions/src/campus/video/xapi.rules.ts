import { CampusError } from '@hoverbook/core/campus-error';
import { scoreAnswer, type VideoQuestion, type VideoResult } from '@hoverbook/core/lesson-video';

const VERB_BASE_URL = 'http://adlnet.gov/expapi/verbs';

interface Attempt {
  /** Moodle rejects a trailing slash. */
  siteUrl: string;
  campusUserId: number;
  contextId: number;
  title: string;
  questions: VideoQuestion[];
  result: VideoResult;
}

/** H5P labels all text as en-US, whatever its language. */
function createLanguageMap(text: string): object {
  return { 'en-US': text };
}

function createResult(score: number, maxScore: number): object {
  return {
    score: { min: 0, max: maxScore, raw: score, scaled: score / maxScore },
    completion: true,
    success: score === maxScore,
  };
}

function createQuestionDefinition({ text, options }: VideoQuestion): object {
  const authoredOptions = options.toSorted((first, second) => Number(first.id) - Number(second.id));
  const correctIds = authoredOptions.filter((option) => option.isCorrect).map(({ id }) => id);
  return {
    interactionType: 'choice',
    description: createLanguageMap(text),
    correctResponsesPattern: [correctIds.join('[,]')],
    choices: authoredOptions.map((option) => ({
      id: option.id,
      description: createLanguageMap(option.text),
    })),
  };
}

/** Returns the parent statement, which creates the attempt, and then one statement per question. */
export function createAttemptStatements({
  siteUrl,
  campusUserId,
  contextId,
  title,
  questions,
  result,
}: Attempt): object[] {
  const activityId = `${siteUrl}/xapi/activity/${contextId}`;
  const actor = { objectType: 'Agent', account: { homePage: siteUrl, name: String(campusUserId) } };

  const answers = questions.map((question) => {
    const answer = result.answers.find(({ questionId }) => questionId === question.id);
    if (!answer) throw new CampusError('not-available', `Question ${question.id} has no answer`);
    const optionIds = answer.optionIds.filter((optionId) =>
      question.options.some(({ id }) => id === optionId),
    );
    return { question, optionIds, ...scoreAnswer(question, optionIds) };
  });
  const totalScore = answers.reduce((sum, { score }) => sum + score, 0);
  const totalMaxScore = answers.reduce((sum, { maxScore }) => sum + maxScore, 0);

  const parentStatement = {
    actor,
    verb: { id: `${VERB_BASE_URL}/completed` },
    object: {
      objectType: 'Activity',
      id: activityId,
      definition: { interactionType: 'compound', name: createLanguageMap(title) },
    },
    result: {
      ...createResult(totalScore, totalMaxScore),
      duration: `PT${Math.round(result.watchedDurationS)}S`,
    },
  };
  const answerStatements = answers.map(({ question, optionIds, score, maxScore }) => ({
    actor,
    verb: { id: `${VERB_BASE_URL}/answered` },
    object: {
      objectType: 'Activity',
      id: `${activityId}?subContentId=${encodeURIComponent(question.id)}`,
      definition: createQuestionDefinition(question),
    },
    result: { ...createResult(score, maxScore), response: optionIds.join('[,]') },
  }));
  return [parentStatement, ...answerStatements];
}
