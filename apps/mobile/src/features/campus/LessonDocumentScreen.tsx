import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/useDependencies';
import { getMediaPath } from './campus.schema';
import { useLesson } from './campus.store';
import { campusStrings } from './campus.strings';
import { DocumentView } from './components/DocumentView';

export function LessonDocumentScreen({ route }: ScreenProps<'LessonDocument'>): ReactNode {
  const t = useStrings(campusStrings);
  const { campus } = useDependencies();
  const lesson = useLesson(route.params.lessonId);
  if (lesson?.content.kind !== 'file') return <MissingRecordScreen title={t('kind.file')} />;

  const { media, fileName, mimeType } = lesson.content;
  return (
    <DocumentView
      title={lesson.title}
      campusUrl={lesson.campusUrl}
      path={getMediaPath(media)}
      fileName={fileName}
      mimeType={mimeType}
      download={() => campus.downloadMedia(lesson.id, media.id)}
    />
  );
}
