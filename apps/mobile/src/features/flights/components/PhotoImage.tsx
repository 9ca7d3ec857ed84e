import { defineStyles, Icon, radius, spacing, Stack, Text } from '@hoverbook/ui';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import type { FlightPhoto } from '../flight-photo.schema';
import { photoStrings } from '../flight-photos.strings';

interface PhotoImageProps {
  photo: FlightPhoto;
  size: 'thumbnail' | 'full';
}

export function PhotoImage({ photo, size }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(photoStrings);
  const { files } = useDependencies();
  const [hasLoadError, setHasLoadError] = useState(false);
  const isFullSize = size === 'full';

  if (hasLoadError || !files.exists(photo.localUri)) {
    return (
      <Stack gap="xs" align="center" justify="center" style={[styles.frame, styles[size]]}>
        <Icon name="image-off-outline" size={isFullSize ? 40 : 22} color="secondary" />
        <Text variant={isFullSize ? 'body' : 'label'} color="secondary" align="center">
          {t(isFullSize ? 'missingMessage' : 'missing')}
        </Text>
      </Stack>
    );
  }
  return (
    <Image
      source={{ uri: files.getUri(photo.localUri) }}
      contentFit={isFullSize ? 'contain' : 'cover'}
      cachePolicy="memory" // A disk cache would keep a copy after the photo is deleted.
      onError={() => setHasLoadError(true)}
      style={styles.frame}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radius.button,
    backgroundColor: colors.divider,
  },
  thumbnail: { padding: spacing.xs },
  full: { padding: spacing.xl },
}));
