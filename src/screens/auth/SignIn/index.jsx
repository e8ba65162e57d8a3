import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../utils/session/slice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Hero } from './Hero';
import { NameStep } from './NameStep';
import { useStyles } from './styles';

// Keeps the submit button under the focused field above the keyboard.
const KEYBOARD_OFFSET = 120;

export function SignIn({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useSelector(selectUser);
  const [challenge, setChallenge] = useState({ email: '' });
  const isComplete = Boolean(user?.displayName);

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  function renderStep() {
    if (user && !isComplete) return <NameStep />;
    if (challenge.challengeId) {
      return (
        <CodeStep
          key={challenge.challengeId}
          challenge={challenge}
          onChallengeChange={setChallenge}
        />
      );
    }
    return (
      <EmailStep
        initialEmail={challenge.email}
        onCodeSent={setChallenge}
        onCancel={() => navigation.goBack()}
      />
    );
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
    >
      <Hero />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.form}>{renderStep()}</View>
      </View>
    </KeyboardAwareScrollView>
  );
}
