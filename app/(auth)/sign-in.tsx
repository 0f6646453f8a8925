import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/account/language-switch';
import { WelcomeCard } from '@/components/account/welcome-card';
import { Logo } from '@/components/brand/logo';
import { HelpButton } from '@/components/support/help-button';
import { ContentBar } from '@/components/ui/app-bar';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/context/language';
import { parseOrThrow, parsePhone } from '@/domain/parsers';
import { useCallable } from '@/hooks/use-callable';
import { getErrorCode } from '@/lib/errors';

/** A refusal to resend means that a code was just sent, and that code is still valid. */
function isCodeSent(error: Error | null): boolean {
  return error === null || getErrorCode(error) === 'otp_resend_too_soon';
}

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const requestOtp = useCallable('requestOtp');

  const submitForm = handleSubmit((values) => {
    if (requestOtp.isPending) return;
    const phone = parseOrThrow(parsePhone, values.phone);
    requestOtp.mutate(
      { phone, language },
      {
        onSettled(_, error) {
          if (isCodeSent(error)) router.navigate({ pathname: '/otp', params: { phone } });
        },
      },
    );
  });

  return (
    <Screen
      header={
        <ContentBar>
          <Row grows isSpread wraps>
            <LanguageSwitch />
            <HelpButton />
          </Row>
        </ContentBar>
      }
      error={isCodeSent(requestOtp.error) ? null : requestOtp.error}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={requestOtp.isPending}
          onPress={submitForm}
        />
      }
    >
      <Column gap="gutter">
        <Row gap="cards">
          <Logo size={48} />
          <Text variant="total">{t('common.appName')}</Text>
        </Row>
        <WelcomeCard />
      </Column>
      <TextField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        prefix="+91"
        parser={parsePhone}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
