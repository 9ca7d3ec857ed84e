import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { campusStrings } from './campus.strings';
import { SignInForm } from './components/SignInForm';

export function CampusSignInScreen(): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  return (
    <Screen title={t('campus')}>
      <SignInForm onSignedIn={() => navigation.isFocused() && navigation.goBack()} />
    </Screen>
  );
}
