import type { Media } from '@hoverbook/core/lesson-block';
import { Callout, radius, Skeleton, SkeletonGroup } from '@hoverbook/ui';
import { COLORS_BY_SCHEME } from '@hoverbook/ui/tokens';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { getMediaPath } from '../campus.schema';
import { campusStrings } from '../campus.strings';
import { useAccountFile } from '../useAccountFile';

const INITIAL_SIZE = { width: 1600, height: 900 };

interface LessonImageProps {
  lessonId: string;
  media: Media;
  altText: string;
}

export function LessonImage({ lessonId, media, altText }: LessonImageProps): ReactNode {
  const t = useStrings(campusStrings);
  const { campus } = useDependencies();
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const { uri, failure, retry } = useAccountFile(getMediaPath(media), () =>
    campus.downloadMedia(lessonId, media.id),
  );

  if (failure) {
    return (
      <Callout
        tone="neutral"
        icon="image-off-outline"
        title={altText}
        message={t('imageFailed')}
        onPress={retry}
      />
    );
  }
  if (!uri)
    return (
      <SkeletonGroup>
        <Skeleton height={180} borderRadius={radius.button} />
      </SkeletonGroup>
    );
  return (
    <Image
      source={{ uri }}
      accessible={altText !== ''}
      accessibilityLabel={altText}
      // The disk cache would keep a copy after sign-out.
      cachePolicy="memory"
      contentFit="contain"
      onLoad={({ source }) => source.height > 0 && setSize(source)}
      style={[styles.image, { aspectRatio: width / height, maxWidth: width }]}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    borderRadius: radius.button,
    // A transparent diagram is drawn for the campus's white page.
    backgroundColor: COLORS_BY_SCHEME.light.surface,
  },
});
