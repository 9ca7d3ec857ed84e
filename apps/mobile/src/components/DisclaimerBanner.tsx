import {
  defineStyles,
  Icon,
  MIN_TOUCH_TARGET,
  Pressable,
  radius,
  Sheet,
  spacing,
  Text,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import { componentStrings } from './components.strings';

const BANNER_HEIGHT = 32;

interface DisclaimerBannerProps {
  /** `note` is muted text without a fill, for the end of a page. */
  variant?: 'banner' | 'note';
}

/** The short disclaimer. A press opens the full text. */
export function DisclaimerBanner({ variant = 'banner' }: DisclaimerBannerProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(componentStrings);
  const tCommon = useStrings(commonStrings);
  const [isOpen, setIsOpen] = useState(false);
  const color = variant === 'banner' ? 'warning' : 'tertiary';
  return (
    <>
      <Pressable
        aria-label={tCommon('disclaimerShort')}
        accessibilityHint={t('readDisclaimer')}
        hitSlop={(MIN_TOUCH_TARGET - BANNER_HEIGHT) / 2}
        onPress={() => setIsOpen(true)}
        style={[styles.row, variant === 'banner' && styles.banner]}
      >
        <Icon name="information" size={16} color={color} />
        <Text variant="caption" weight="medium" color={color} style={styles.text}>
          {tCommon('disclaimerShort')}
        </Text>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={tCommon('disclaimerTitle')}>
        <Text color="secondary">{tCommon('disclaimerFull')}</Text>
      </Sheet>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: BANNER_HEIGHT,
    paddingVertical: 6,
    borderRadius: radius.tile,
  },
  banner: { paddingHorizontal: spacing.md, backgroundColor: colors.warning.tint },
  text: { fontSize: 12, lineHeight: 16 },
}));
