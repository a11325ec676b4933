import { SignInScreen } from '@views/session/SignInScreen';
import { routeList } from '../route';

/** The screens of someone who is not in a company. The first is where they start. */
export const gateRoutes = routeList({
  SignIn: {
    screen: SignInScreen,
    path: 'sign-in',
    title: 'session.signIn.title',
    permission: 'member',
  },
});
