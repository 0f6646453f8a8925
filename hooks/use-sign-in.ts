import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useRef } from 'react';

import { useLanguage } from '@/context/language';
import { useServices } from '@/context/services';
import { callFunction } from '@/lib/api/callables';

import type { Mutation } from './use-callable';

/** The mutation takes the code that was sent to `phone`. */
export function useSignIn(phone: string): Mutation<string> {
  const { auth, functions } = useServices().firebase;
  const { language } = useLanguage();
  // A code is single-use, so a retry after the second request failed reuses its token.
  const tokensByCode = useRef(new Map<string, string>());

  return useMutation({
    async mutationFn(code) {
      const token =
        tokensByCode.current.get(code) ??
        (await callFunction(functions, 'verifyOtp', { phone, code, language })).token;
      tokensByCode.current.set(code, token);
      await signInWithCustomToken(auth, token);
    },
  });
}
