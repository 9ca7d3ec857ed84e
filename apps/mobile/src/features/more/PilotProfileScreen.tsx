import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormNumberField, FormTextField } from '../../components/FormFields';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { pickChangedFields } from '../../storage/changed-fields';
import { useCollection } from '../../storage/useDatabase';
import {
  PILOT_PROFILE_ID,
  type PilotProfile,
  pilotProfileCollection,
} from '../settings/pilot-profile.schema';
import { usePilotProfile } from '../settings/settings.store';
import { moreStrings } from './more.strings';
import { createProfileFormSchema, toProfileFormValues } from './pilot-profile-form.rules';

export function PilotProfileScreen(): ReactNode {
  const t = useStrings(moreStrings);
  const tCommon = useStrings(commonStrings);
  const formatter = useFormatter();
  const profiles = useCollection(pilotProfileCollection);
  const save = useSaveAction();
  const storedProfile = usePilotProfile();
  const [initialProfile] = useState(storedProfile);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: toProfileFormValues(initialProfile, formatter),
    resolver: zodResolver(createProfileFormSchema(formatter)),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveProfile(profile: PilotProfile): Promise<void> {
    const fields = { ...storedProfile, ...pickChangedFields(initialProfile, profile) };
    const isSaved = await save(() => profiles.save({ id: PILOT_PROFILE_ID, ...fields }), {
      successMessage: t('profileSaved'),
    });
    if (isSaved) leaveScreen();
  }

  return (
    <Screen
      title={t('pilotProfile')}
      footer={<Button label={tCommon('save')} onPress={() => handleSubmit(saveProfile)()} />}
    >
      <Text color="secondary">{t('profileIntro')}</Text>
      <FormTextField
        control={control}
        name="name"
        label={t('pilotName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="operatorNumber"
        label={t('operatorNumber')}
        hint={t('operatorNumberHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="certificateNumber"
        label={t('certificateNumber')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormNumberField
        control={control}
        name="priorHours"
        label={t('priorHours')}
        hint={t('priorHoursHint')}
        unit="h"
      />
    </Screen>
  );
}
