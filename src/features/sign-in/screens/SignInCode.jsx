import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '../../../../common/limits';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { ErrorNotice } from '../../../components/Notice';
import { PageIntro } from '../../../components/PageIntro';
import { Screen, ScrollContent } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { getServices } from '../../../services/runtime';
import { CodeBoxes } from '../components/CodeBoxes';
import { signIn } from '../store/sessionActions';

const REJECTED_CODE_ERRORS = ['codeIncorrect', 'codeExpired'];

export const SignInCode = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [submitCode, isSubmitting] = useAction(async enteredCode => {
    setError(null);
    try {
      await signIn({ email, code: enteredCode });
    } catch (signInError) {
      setError(signInError);
      // Full boxes would ignore the next typed or pasted code.
      if (REJECTED_CODE_ERRORS.includes(signInError.code)) setCode('');
    }
  });

  const changeCode = nextCode => {
    if (nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  };

  const [resendCode, isResending] = useAction(async () => {
    await getServices().accounts.requestCode(email);
    changeCode('');
    showToast(t('signInCode.resent'));
  });

  return (
    <Screen
      header={<Header />}
      offlineMessage={t('signIn.offline')}
      footer={
        <Button
          label={t('signInCode.submit')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSubmitting}
          requiresConnection
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScrollContent>
        <PageIntro
          icon="keypad"
          title={t('signInCode.title')}
          message={t('signInCode.message', {
            email,
            minutes: SIGN_IN_CODE_TTL_MINUTES,
          })}
        />
        <CodeBoxes
          label={t('signInCode.label')}
          code={code}
          onChange={changeCode}
        />
        <ErrorNotice error={error} />
        <Button
          variant="plain"
          label={t('signInCode.resend')}
          isLoading={isResending}
          requiresConnection
          onPress={resendCode}
        />
      </ScrollContent>
    </Screen>
  );
};
