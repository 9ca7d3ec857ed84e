import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '@hoverbook/core/auth';
import { type CampusFailure, getCampusFailure } from '@hoverbook/core/campus-error';
import {
  Button,
  Callout,
  Card,
  IconButton,
  IconTile,
  playHaptic,
  Row,
  Stack,
  Text,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { FormTextField } from '../../../components/FormFields';
import { useOpenLink } from '../../../components/useOpenLink';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { useSession, useSignIn } from '../../auth/useSession';
import { campusStrings } from '../campus.strings';
import { failureStrings } from '../failure.strings';
import { signInStrings } from '../sign-in.strings';

export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const t = useStrings(signInStrings);
  const tCampus = useStrings(campusStrings);
  const describeFailure = useStrings(failureStrings);
  const { campusUrl, passwordRecoveryUrl } = useDependencies().auth;
  const session = useSession();
  const signIn = useSignIn();
  const openLink = useOpenLink();
  const [failure, setFailure] = useState<CampusFailure | null>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { username: session?.username ?? '', password: '' },
    resolver: zodResolver(credentialsSchema, {
      error: ({ path }) => t(path?.[0] === 'username' ? 'usernameRequired' : 'passwordRequired'),
    }),
  });

  const submitCredentials = handleSubmit(async (credentials) => {
    Keyboard.dismiss();
    setFailure(null);
    try {
      await signIn(credentials);
      onSignedIn?.();
    } catch (error) {
      playHaptic('error');
      setFailure(getCampusFailure(error));
      AccessibilityInfo.announceForAccessibility(describeFailure(getCampusFailure(error)));
    }
  });

  const websiteAction =
    failure === 'account-needs-action' && campusUrl
      ? { label: tCampus('openWebsite'), onPress: () => openLink(campusUrl) }
      : undefined;

  return (
    <>
      <Card gap="lg">
        <Stack gap="sm">
          <Row gap="md">
            <IconTile icon="school" tone="brand" />
            <Text role="heading" variant="heading" fill>
              {t(session ? 'expiredTitle' : 'title')}
            </Text>
          </Row>
          <Text color="secondary">{t(session ? 'expiredMessage' : 'message')}</Text>
        </Stack>
        <FormTextField
          control={control}
          name="username"
          label={t('username')}
          maxLength={MAX_USERNAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('password')}
          maxLength={MAX_PASSWORD_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          secureTextEntry={!isPasswordVisible}
          returnKeyType="go"
          onSubmitEditing={formState.isSubmitting ? undefined : () => void submitCredentials()}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
              color="tertiary"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {failure && (
          <Callout tone="danger" message={describeFailure(failure)} action={websiteAction} />
        )}
        <Stack gap="xs">
          <Button
            label={t('signIn')}
            isLoading={formState.isSubmitting}
            onPress={submitCredentials}
          />
          {passwordRecoveryUrl ? (
            <Button
              variant="text"
              size="small"
              label={t('forgotPassword')}
              onPress={() => openLink(passwordRecoveryUrl)}
            />
          ) : null}
        </Stack>
      </Card>
      <Text variant="caption" color="tertiary" align="center">
        {t('toolsNote')}
      </Text>
    </>
  );
}
