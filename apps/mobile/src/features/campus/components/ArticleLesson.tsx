import type { Lesson } from '@hoverbook/core/course';
import type { LessonBlock } from '@hoverbook/core/lesson-block';
import { spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { LessonBlockView } from './LessonBlockView';
import { LessonHeading } from './LessonHeading';
import { LessonProgressButton } from './LessonProgressButton';

interface ArticleLessonProps {
  courseTitle: string;
  lesson: Lesson;
  blocks: LessonBlock[];
}

export function ArticleLesson({ courseTitle, lesson, blocks }: ArticleLessonProps): ReactNode {
  return (
    <Screen title={courseTitle} body="fixed" footer={<LessonProgressButton lesson={lesson} />}>
      <ScreenList
        data={blocks}
        getItemType={(block) => block.type}
        ListHeaderComponent={<LessonHeading lesson={lesson} />}
        renderItem={({ item }) => (
          <View style={styles.block}>
            <LessonBlockView lesson={lesson} block={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: spacing.md } });
