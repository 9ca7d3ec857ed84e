import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_ACCOUNT } from '../../functions/dev/sample-campus/sample-account';
import { pressButton } from './user-actions';

export async function submitSignInForm(password = SAMPLE_ACCOUNT.password) {
  fireEvent.changeText(screen.getByLabelText('Username'), SAMPLE_ACCOUNT.username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}
