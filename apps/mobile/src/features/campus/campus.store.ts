import type { CampusContent, Lesson } from '@hoverbook/core/course';
import { useStoredValue } from '../../storage/useDatabase';
import { campusContentValue } from './campus.schema';

export function useCampusContent(): CampusContent | null {
  const [content] = useStoredValue(campusContentValue);
  return content;
}

export function useLesson(lessonId: string): Lesson | undefined {
  return useCampusContent()?.lessons.find(({ id }) => id === lessonId);
}
