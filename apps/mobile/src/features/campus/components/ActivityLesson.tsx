import type { Lesson } from '@hoverbook/core/course';
import { Button, ListCard, ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { useOpenLink } from '../../../components/useOpenLink';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { campusStrings } from '../campus.strings';
import { useJoinClass, useOpenCampusPage } from '../useCampusActions';
import { useReadOnlyReason } from '../useCampusSync';
import { LessonHeading } from './LessonHeading';
import { LessonProgressButton } from './LessonProgressButton';

/** A download is held in memory, so a larger document opens on the campus. */
const MAX_DOCUMENT_BYTES = 30_000_000;
const CAMPUS_CONTENT_KINDS = ['assignment', 'quiz', 'campus-page'];

function OpenButton({ lesson }: { lesson: Lesson }): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const openCampusPage = useOpenCampusPage();
  const isOffline = useReadOnlyReason() === 'offline';
  const { id: lessonId, content, campusUrl } = lesson;
  const joinAction = useJoinClass({ lessonId, joinUrl: campusUrl });

  if (content.kind === 'live-class')
    return <Button icon="video" label={t('joinClass')} {...joinAction} />;
  if (content.kind === 'file' && content.byteCount <= MAX_DOCUMENT_BYTES) {
    return (
      <Button
        label={t('openDocument')}
        onPress={() => navigation.navigate('LessonDocument', { lessonId })}
      />
    );
  }
  if (content.kind === 'link') {
    return (
      <Button
        icon="open-in-new"
        label={t('openLink')}
        isDisabled={isOffline}
        onPress={() => openLink(content.url)}
      />
    );
  }
  return (
    <Button
      icon="open-in-new"
      label={t('openOnCampus')}
      isDisabled={isOffline}
      onPress={() => openCampusPage(campusUrl)}
    />
  );
}

/** Describes a lesson whose content opens elsewhere. */
export function ActivityLesson({
  courseTitle,
  lesson,
}: {
  courseTitle: string;
  lesson: Lesson;
}): ReactNode {
  const t = useStrings(campusStrings);
  const { formatDateTime } = useFormatter();
  const openCampusPage = useOpenCampusPage();
  const { content, dueAt } = lesson;

  return (
    <Screen
      title={courseTitle}
      footer={
        <>
          <OpenButton lesson={lesson} />
          <LessonProgressButton lesson={lesson} variant="text" />
        </>
      }
    >
      <LessonHeading lesson={lesson} />
      <ListCard>
        <ListRow icon="school-outline" title={courseTitle} subtitle={t('course')} />
        {'status' in content && (
          <ListRow
            icon="progress-check"
            title={t(`status.${content.status}`)}
            subtitle={t('status')}
          />
        )}
        {dueAt !== null && (
          <ListRow
            icon="calendar-clock"
            title={formatDateTime(dueAt, getDeviceTimeZone())}
            subtitle={t('dueDate')}
          />
        )}
        {content.kind === 'file' && (
          <ListRow
            icon="file-document-outline"
            title={content.fileName}
            subtitle={t('kind.file')}
          />
        )}
        {content.kind === 'link' && (
          <ListRow icon="link-variant" title={content.url} subtitle={t('kind.link')} />
        )}
        {content.kind === 'live-class' && (
          <ListRow
            icon="open-in-new"
            title={t('openOnCampus')}
            onPress={() => openCampusPage(lesson.campusUrl)}
          />
        )}
      </ListCard>
      {CAMPUS_CONTENT_KINDS.includes(content.kind) && (
        <Text variant="caption" color="tertiary">
          {t('campusOnlyNote')}
        </Text>
      )}
    </Screen>
  );
}
