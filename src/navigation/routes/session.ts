import { SignInScreen } from '@views/session/SignInScreen';
import { onDemand } from '@ui/onDemand';
import { routeList } from '../route';

/** The screens of someone who is not in a company. The first is where they start. */
export const gateRoutes = routeList({
  SignIn: {
    screen: SignInScreen,
    path: 'sign-in',
    title: 'session.signIn.title',
    permission: 'member',
  },
  CreateCompany: {
    screen: onDemand(
      async () =>
        (await import('@views/session/CreateCompanyScreen'))
          .CreateCompanyScreen,
    ),
    path: 'create-company',
    title: 'session.create.title',
    permission: 'member',
  },
});
