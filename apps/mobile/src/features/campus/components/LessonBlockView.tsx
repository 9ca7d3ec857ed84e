import type { Lesson } from '@hoverbook/core/course';
import type { LessonBlock } from '@hoverbook/core/lesson-block';
import { Card, defineStyles, Divider, ListCard, ListRow, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import { campusStrings } from '../campus.strings';
import { useOpenCampusPage } from '../useCampusActions';
import { LessonImage } from './LessonImage';
import { LessonTable } from './LessonTable';
import { RichText } from './RichText';

const MAX_INDENT_DEPTH = 3;

export function LessonBlockView({
  lesson,
  block,
}: {
  lesson: Lesson;
  block: LessonBlock;
}): ReactNode {
  const t = useStrings(campusStrings);
  const styles = useStyles();
  const openCampusPage = useOpenCampusPage();

  switch (block.type) {
    case 'heading':
      return (
        <RichText
          role="heading"
          spans={block.spans}
          variant={block.level === 1 ? 'heading' : 'rowTitle'}
          style={styles.heading}
        />
      );
    case 'paragraph':
      return <RichText spans={block.spans} style={styles.prose} />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <RichText spans={block.spans} weight="medium" style={styles.prose} />
        </View>
      );
    case 'list-item':
      return (
        <Row
          align="flex-start"
          style={{ paddingLeft: Math.min(block.depth, MAX_INDENT_DEPTH) * spacing.xl }}
        >
          <Text
            color="brand"
            weight="semibold"
            align="center"
            style={[styles.prose, styles.marker]}
          >
            {block.ordinal === null ? '•' : `${block.ordinal}.`}
          </Text>
          <RichText spans={block.spans} style={styles.prose} fill />
        </Row>
      );
    case 'code':
      return (
        <Card>
          <RichText selectable spans={[{ text: block.text, isCode: true }]} />
        </Card>
      );
    case 'image':
      return (
        <LessonImage
          key={block.media.id}
          lessonId={lesson.id}
          media={block.media}
          altText={block.altText}
        />
      );
    case 'table':
      return <LessonTable rows={block.rows} />;
    case 'divider':
      return <Divider />;
    case 'embed':
      return (
        <ListCard>
          <ListRow
            icon="open-in-new"
            tone="brand"
            title={t('embedTitle')}
            subtitle={t('openOnCampus')}
            onPress={() => openCampusPage(lesson.campusUrl)}
          />
        </ListCard>
      );
  }
}

const useStyles = defineStyles(({ colors }) => ({
  prose: { fontSize: 16, lineHeight: 25 },
  heading: { marginTop: spacing.sm },
  marker: { minWidth: spacing.gutter },
  quote: {
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand.text,
  },
}));
