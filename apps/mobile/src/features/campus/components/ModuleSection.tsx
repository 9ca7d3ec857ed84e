import type { CourseModule, Lesson } from '@hoverbook/core/course';
import { Callout, ListCard, SectionHeader } from '@hoverbook/ui';
import { Fragment, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { campusStrings } from '../campus.strings';
import { isLessonLocked } from '../course.rules';
import { LessonBlockView } from './LessonBlockView';
import { LessonRow } from './LessonRow';

interface ModuleSectionProps {
  module: CourseModule;
  lessons: Lesson[];
  nowMs: number;
}

type LessonGroup = [Lesson, ...Lesson[]];

/** A note that can be completed needs a row, which opens it as a lesson. */
function isInlineNote(lesson: Lesson): boolean {
  return lesson.content.kind === 'note' && lesson.completion === 'none' && !isLessonLocked(lesson);
}

/** Consecutive lessons of one subsection share a card. An inline note stands alone. */
function groupLessons(lessons: Lesson[]): LessonGroup[] {
  const groups: LessonGroup[] = [];
  for (const lesson of lessons) {
    const group = groups.at(-1);
    const isSameSubsection = group?.[0].subsectionTitle === lesson.subsectionTitle;
    if (group && isSameSubsection && !isInlineNote(group[0]) && !isInlineNote(lesson))
      group.push(lesson);
    else groups.push([lesson]);
  }
  return groups;
}

export function ModuleSection({ module, lessons, nowMs }: ModuleSectionProps): ReactNode {
  const t = useStrings(campusStrings);

  function renderGroup(group: LessonGroup, groupIndex: number, groups: LessonGroup[]): ReactNode {
    const [firstLesson] = group;
    const { id, content, subsectionTitle } = firstLesson;
    const isSubsectionStart =
      subsectionTitle !== null && subsectionTitle !== groups[groupIndex - 1]?.[0].subsectionTitle;
    return (
      <Fragment key={id}>
        {isSubsectionStart && <SectionHeader size="small" title={subsectionTitle} />}
        {content.kind === 'note' && isInlineNote(firstLesson) ? (
          content.blocks.map((block, index) => (
            <LessonBlockView key={index} lesson={firstLesson} block={block} />
          ))
        ) : (
          <ListCard>
            {group.map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} nowMs={nowMs} />
            ))}
          </ListCard>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <SectionHeader title={module.title} />
      {module.lockReason !== null && (
        <Callout
          tone="neutral"
          icon="lock-outline"
          message={module.lockReason || t('lockedMessage')}
        />
      )}
      {groupLessons(lessons).map(renderGroup)}
    </>
  );
}
