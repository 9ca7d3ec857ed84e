import type { VideoQuestion } from '@hoverbook/core/lesson-video';
import { Button, CheckboxRow, Icon, ListCard, RadioCard, Stack, Text } from '@hoverbook/ui';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import type { OpenQuestion, VideoAttempt } from './video-attempt';
import { videoStrings } from './video.strings';

interface QuestionProps {
  attempt: VideoAttempt;
  openQuestion: OpenQuestion;
}

type AnswerOption = VideoQuestion['options'][number];

function AnswerOptions({ attempt, openQuestion }: QuestionProps): ReactNode {
  const { question, selectedOptionIds, isCorrect } = openQuestion;
  const isSelected = (option: AnswerOption): boolean => selectedOptionIds.includes(option.id);

  /** A question that must be answered again does not reveal its solution. */
  function getResultTone(option: AnswerOption): 'success' | 'danger' | undefined {
    if (isCorrect === null) return undefined;
    if (isSelected(option)) return option.isCorrect ? 'success' : 'danger';
    return option.isCorrect && !question.requiresCorrectAnswer ? 'success' : undefined;
  }

  if (question.selection === 'single') {
    return (
      <Stack role="radiogroup" aria-label={question.text} gap="sm">
        {question.options.map((option) => (
          <RadioCard
            key={option.id}
            label={option.text}
            tone={getResultTone(option)}
            isSelected={isSelected(option) || getResultTone(option) !== undefined}
            onPress={() => attempt.toggleOption(option.id)}
          />
        ))}
      </Stack>
    );
  }
  return (
    <ListCard>
      {question.options.map((option) => {
        const tone = getResultTone(option);
        return (
          <CheckboxRow
            key={option.id}
            label={option.text}
            value={isSelected(option)}
            onChange={() => attempt.toggleOption(option.id)}
            trailing={tone && <Icon name={tone === 'success' ? 'check' : 'close'} color={tone} />}
          />
        );
      })}
    </ListCard>
  );
}

function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

function AnswerFeedback({ question, selectedOptionIds, isCorrect }: OpenQuestion): ReactNode {
  const t = useStrings(videoStrings);
  const verdict = t(isCorrect ? 'correct' : 'wrong');
  const { message } = isCorrect ? question.correctOutcome : question.wrongOutcome;
  const selectedOptions = question.options.filter(({ id }) => selectedOptionIds.includes(id));
  const explanation = [...selectedOptions.map((option) => option.feedback), message]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`${verdict} ${explanation}`);
  return (
    <Text color="secondary">
      <Text weight="semibold" color={isCorrect ? 'success' : 'danger'}>
        {verdict}
      </Text>{' '}
      {explanation}
    </Text>
  );
}

export function QuestionPanel({ attempt, openQuestion }: QuestionProps): ReactNode {
  const t = useStrings(videoStrings);
  const { questions } = attempt.video;
  const { question, isCorrect } = openQuestion;
  const indexText = t('questionIndex', {
    index: questions.indexOf(question) + 1,
    total: questions.length,
  });
  useAnnouncement(`${indexText}. ${question.text}`);

  return (
    <>
      <Stack gap="xs">
        <Text variant="caption" color="tertiary">
          {question.selection === 'multiple' ? `${indexText} · ${t('selectAll')}` : indexText}
        </Text>
        <Text role="heading" variant="heading">
          {question.text}
        </Text>
      </Stack>
      <AnswerOptions attempt={attempt} openQuestion={openQuestion} />
      {isCorrect !== null && <AnswerFeedback {...openQuestion} />}
    </>
  );
}

export function QuestionButton({ attempt, openQuestion }: QuestionProps): ReactNode {
  const t = useStrings(videoStrings);
  const { question, selectedOptionIds, isCorrect } = openQuestion;
  if (isCorrect === null) {
    const isSelectionMissing =
      selectedOptionIds.length === 0 && question.options.some((option) => option.isCorrect);
    return (
      <Button
        label={t('checkAnswer')}
        isDisabled={isSelectionMissing}
        onPress={() => attempt.checkAnswer()}
      />
    );
  }
  const isAskedAgain =
    !isCorrect && question.requiresCorrectAnswer && question.wrongOutcome.seekToS === null;
  return (
    <Button
      label={t(isAskedAgain ? 'answerAgain' : 'continueVideo')}
      onPress={() => attempt.continuePlayback()}
    />
  );
}
