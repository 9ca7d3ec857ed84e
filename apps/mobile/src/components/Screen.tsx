import { Row } from '@hoverbook/ui';
import { type ReactNode, useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface StackScreenProps extends ScreenBodyProps {
  title: string;
  /** Icon buttons at the end of the native header. */
  actions?: ReactNode;
}

/** The frame of a stack screen. */
export function Screen({ title, actions, ...bodyProps }: StackScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerShown: true,
      headerRight: actions ? () => <Row gap="none">{actions}</Row> : undefined,
    });
  }, [navigation, title, actions]);

  return <ScreenBody bottomInset={insets.bottom} {...bodyProps} />;
}
