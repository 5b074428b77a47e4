import { ResetPasswordScreen } from '@/app/entry/ResetPasswordScreen';
import { SignInScreen } from '@/app/entry/SignInScreen';
import { SignUpScreen } from '@/app/entry/SignUpScreen';
import { WelcomeScreen } from '@/app/entry/WelcomeScreen';
import type { Screens } from '../types';

export type EntryRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
};

export const entryScreens: Screens<EntryRoutes> = {
  Welcome: { title: 'Welcome', path: 'welcome', component: WelcomeScreen },
  SignIn: { title: 'Sign in', path: 'sign-in', component: SignInScreen },
  SignUp: { title: 'Create account', path: 'sign-up', component: SignUpScreen },
  ResetPassword: { title: 'Reset password', path: 'reset-password', component: ResetPasswordScreen },
};
