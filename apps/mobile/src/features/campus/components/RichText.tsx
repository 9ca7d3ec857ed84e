import type { TextSpan } from '@hoverbook/core/lesson-block';
import { defineStyles, fontFamilies, Text } from '@hoverbook/ui';
import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, Platform } from 'react-native';
import { useOpenLink } from '../../../components/useOpenLink';

type RichTextProps = ComponentProps<typeof Text> & { spans: TextSpan[] };

export function RichText({ spans, ...textProps }: RichTextProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();

  function renderSpan(
    { text, isBold, isItalic, isCode, linkUrl }: TextSpan,
    index: number,
  ): ReactNode {
    const style = [isBold && styles.bold, isItalic && styles.italic, isCode && styles.code];
    if (!linkUrl?.startsWith('http'))
      return (
        <NativeText key={index} style={style}>
          {text}
        </NativeText>
      );
    return (
      <NativeText
        key={index}
        role="link"
        aria-label={text}
        onPress={() => openLink(linkUrl)}
        style={[style, styles.link]}
      >
        {text}
      </NativeText>
    );
  }

  return <Text {...textProps}>{spans.map(renderSpan)}</Text>;
}

const useStyles = defineStyles(({ colors }) => ({
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontStyle: 'italic' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  link: { color: colors.brand.text, textDecorationLine: 'underline' },
}));
