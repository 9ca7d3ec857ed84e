import { ChipRow, defineStyles, Icon, Pressable, radius, Row, spacing } from '@hoverbook/ui';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import { storyStrings } from '../story.strings';
import type { StoryBackground } from '../useStoryBackground';

const THUMBNAIL_SIZE = 52;

export function BackgroundPicker({ background }: { background: StoryBackground }): ReactNode {
  const t = useStrings(storyStrings);
  const styles = useStyles();
  return (
    <ChipRow>
      <Row role="radiogroup" aria-label={t('background')} gap="xs">
        {[null, ...background.photoUris].map((uri, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={uri === null ? t('gradient') : t('photo', { number: index })}
            aria-checked={uri === background.photoUri}
            onPress={() => background.selectPhoto(uri)}
            style={[styles.option, uri === background.photoUri && styles.selectedOption]}
          >
            {uri === null ? (
              <View style={[styles.thumbnail, styles.gradientThumbnail]} />
            ) : (
              <Image source={{ uri }} contentFit="cover" style={styles.thumbnail} />
            )}
          </Pressable>
        ))}
      </Row>
      <Pressable
        aria-label={t('choosePhoto')}
        onPress={() => void background.pickLibraryPhoto()}
        style={styles.thumbnail}
      >
        <Icon name="image-plus-outline" color="brand" size={24} />
      </Pressable>
    </ChipRow>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  option: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.button,
  },
  selectedOption: { borderColor: colors.textPrimary },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  gradientThumbnail: { backgroundColor: colors.brand.solid },
}));
