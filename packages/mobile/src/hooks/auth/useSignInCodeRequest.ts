// Asks the server to email a sign-in code.
import { useRequestSignInCodeMutation } from '../../services/api/generatedApi';
import { useLocale } from '../common/useLocale';
import { useRequestId } from '../common/useRequestId';

/** The result resolves to the id of the challenge that the code answers. */
export function useSignInCodeRequest(): (email: string) => Promise<string> {
  const locale = useLocale();
  const { getRequestId, resetRequestId } = useRequestId();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  return async email => {
    const id = getRequestId(email);
    await requestSignInCode({ id, email, locale }).unwrap();
    resetRequestId();
    return id;
  };
}
