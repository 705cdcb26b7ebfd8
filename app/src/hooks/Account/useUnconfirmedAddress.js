import useSession from './useSession';
import useSignInMethods from './useSignInMethods';

/** The golfer's address, if it is unconfirmed and this server can mail them a code. */
export default function useUnconfirmedAddress() {
  const { email, emailConfirmed } = useSession().user;
  const isUnconfirmed = Boolean(email) && !emailConfirmed;
  const hasMail = useSignInMethods({ enabled: isUnconfirmed }).data?.passwordReset === 'email';
  return isUnconfirmed && hasMail ? email : null;
}
