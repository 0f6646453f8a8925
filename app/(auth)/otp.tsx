import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ResendButton } from '@/components/account/resend-button';
import { Button } from '@/components/ui/button';
import { CodeField, type CodeValues } from '@/components/ui/code-field';
import { Screen } from '@/components/ui/screen';
import { PageHeading } from '@/components/ui/section';
import { useLanguage } from '@/context/language';
import { useToast } from '@/context/toast';
import { useCallable } from '@/hooks/use-callable';
import { useSignIn } from '@/hooks/use-sign-in';
import { getErrorCode } from '@/lib/errors';
import { formatPhone } from '@/lib/formatters';

export default function OtpScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone = '' } = useLocalSearchParams<{ phone?: string }>();
  const { language } = useLanguage();
  const showToast = useToast();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const { control, handleSubmit, reset } = useForm<CodeValues>({ defaultValues: { code: '' } });
  const signIn = useSignIn(phone);
  const resendOtp = useCallable('requestOtp', () => {
    setSentAtMs(Date.now);
    reset();
    showToast(t('otp.resent'));
  });

  const isSigningIn = signIn.isPending || signIn.isSuccess;
  const submitForm = handleSubmit(({ code }) => {
    if (isSigningIn) return;
    resendOtp.reset();
    signIn.mutate(code, {
      onError(error) {
        // The code stays after a network failure, so that Verify can send it again.
        if (getErrorCode(error) === 'otp_wrong') reset();
      },
    });
  });

  function resendCode(): void {
    signIn.reset();
    resendOtp.mutate({ phone, language });
  }

  return (
    <Screen
      title={t('otp.title')}
      error={signIn.error ?? resendOtp.error}
      footer={<Button label={t('otp.verify')} isLoading={isSigningIn} onPress={submitForm} />}
    >
      <PageHeading
        title={t('otp.heading')}
        description={t('otp.sentTo', { phone: formatPhone(phone) })}
      />
      <CodeField control={control} label={t('otp.code')} isSignInCode onComplete={submitForm} />
      <ResendButton sentAtMs={sentAtMs} isLoading={resendOtp.isPending} onPress={resendCode} />
    </Screen>
  );
}
