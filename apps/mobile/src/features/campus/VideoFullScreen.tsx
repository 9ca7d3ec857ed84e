import { defineStyles, spacing, ThemeProvider } from '@hoverbook/ui';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { campusStrings } from './campus.strings';
import { AttemptPanel } from './video/AttemptPanel';
import { PlayerPanel } from './video/PlayerPanel';
import { QuestionButton } from './video/QuestionPanel';
import { useActiveAttempt } from './video/useVideoAttempt';
import type { VideoAttempt } from './video/video-attempt';

function LandscapePlayer({ attempt }: { attempt: VideoAttempt }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openQuestion = useStore(attempt.store, (state) => state.openQuestion);
  const hasFailed = useStore(attempt.player.store, (state) => state.status === 'error');

  // The lesson screen shows the result and a playback failure.
  useEffect(() => {
    if (hasFailed) navigation.goBack();
    return attempt.store.subscribe((state, previousState) => {
      if (state.submission && !previousState.submission) navigation.goBack();
    });
  }, [attempt, hasFailed, navigation]);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <PlayerPanel attempt={attempt} isFullScreen />
      {openQuestion && (
        <View style={styles.question}>
          <AttemptPanel attempt={attempt} />
          <View style={styles.footer}>
            <QuestionButton attempt={attempt} openQuestion={openQuestion} />
          </View>
        </View>
      )}
    </SafeAreaView>
  );
}

export function VideoFullScreen(): ReactNode {
  const t = useStrings(campusStrings);
  const attempt = useActiveAttempt();
  if (!attempt) return <MissingRecordScreen title={t('kind.video')} />;
  return (
    <ThemeProvider scheme="dark">
      <LandscapePlayer attempt={attempt} />
    </ThemeProvider>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  question: { width: '45%', backgroundColor: colors.background },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
