import { scoreAnswer } from '@hoverbook/core/lesson-video';
import { Callout, ListCard, ListRow, spacing, Text } from '@hoverbook/ui';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useListContentStyle } from '../../../components/ScreenBody';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { SyncNotice } from '../components/SyncNotice';
import { useReadOnlyReason } from '../useCampusSync';
import { QuestionPanel } from './QuestionPanel';
import type { VideoAttempt } from './video-attempt';
import { videoStrings } from './video.strings';

const TONE_BY_SUBMISSION = { sending: 'brand', sent: 'success', failed: 'warning' } as const;

function AttemptSummary({ attempt }: { attempt: VideoAttempt }): ReactNode {
  const t = useStrings(videoStrings);
  const { formatTimer } = useFormatter();
  const readOnlyReason = useReadOnlyReason();
  const { optionIdsByQuestionId, submission } = useStore(attempt.store);
  const results = attempt.video.questions.map((question) => {
    const optionIds = optionIdsByQuestionId[question.id];
    return {
      question,
      isAnswered: optionIds !== undefined,
      ...scoreAnswer(question, optionIds ?? []),
    };
  });
  const hasQuestions = results.length > 0;
  const score = results.reduce((sum, result) => sum + result.score, 0);
  const maxScore = results.reduce((sum, result) => sum + result.maxScore, 0);

  return (
    <>
      <SyncNotice failure={readOnlyReason} />
      {submission ? (
        <Callout
          tone={TONE_BY_SUBMISSION[submission]}
          title={hasQuestions ? t('score', { score, maxScore }) : t('finished')}
          message={t(submission)}
          action={
            submission === 'sent'
              ? { label: t('watchAgain'), onPress: () => attempt.restart() }
              : undefined
          }
        />
      ) : (
        <Text color="secondary">{t(hasQuestions ? 'questionsNote' : 'plainNote')}</Text>
      )}
      {hasQuestions && (
        <ListCard>
          {results.map(({ question, isAnswered, isCorrect }, index) =>
            isAnswered ? (
              <ListRow
                key={question.id}
                icon={isCorrect ? 'check' : 'close'}
                tone={isCorrect ? 'success' : 'danger'}
                title={t(isCorrect ? 'answeredCorrectly' : 'answeredWrongly')}
                subtitle={question.text}
                detail={formatTimer(question.positionS)}
              />
            ) : (
              <ListRow
                key={question.id}
                icon="help"
                tone="warning"
                title={t('questionNumber', { index: index + 1 })}
                detail={formatTimer(question.positionS)}
              />
            ),
          )}
        </ListCard>
      )}
    </>
  );
}

/** Shows the open question, or else the progress of the attempt. */
export function AttemptPanel({ attempt }: { attempt: VideoAttempt }): ReactNode {
  const listContentStyle = useListContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const openQuestion = useStore(attempt.store, (state) => state.openQuestion);

  function scrollToFeedback(): void {
    if (openQuestion && openQuestion.isCorrect !== null) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      key={openQuestion?.question.id}
      ref={scrollViewRef}
      onContentSizeChange={scrollToFeedback}
      contentContainerStyle={[listContentStyle, styles.content]}
    >
      {openQuestion ? (
        <QuestionPanel attempt={attempt} openQuestion={openQuestion} />
      ) : (
        <AttemptSummary attempt={attempt} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
});
