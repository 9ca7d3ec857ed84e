import type { Lesson } from '@hoverbook/core/course';
import { Button } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCampusContent } from '../campus.store';
import { campusStrings } from '../campus.strings';
import { canCompleteLesson, findNextLesson } from '../course.rules';
import { useCompleteLesson } from '../useCampusActions';

interface LessonProgressButtonProps {
  lesson: Lesson;
  variant?: 'solid' | 'text';
}

/** Completes the lesson, and afterwards navigates to the next one. */
export function LessonProgressButton({ lesson, variant }: LessonProgressButtonProps): ReactNode {
  const t = useStrings(campusStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const content = useCampusContent();
  const completeAction = useCompleteLesson(lesson.id);

  if (canCompleteLesson(lesson)) {
    return <Button variant={variant} icon="check" label={t('markComplete')} {...completeAction} />;
  }
  const nextLesson = content && findNextLesson(content, lesson);
  if (!nextLesson)
    return <Button variant={variant} label={tCommon('done')} onPress={navigation.goBack} />;
  return (
    <Button
      variant={variant}
      label={t('nextLesson')}
      onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
    />
  );
}
