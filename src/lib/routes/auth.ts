export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  PasswordSignIn: { email?: string } | undefined;
  Recovery: { email?: string } | undefined;
  EmailCode: { email: string; purpose: 'sign_in' | 'recovery' };
  Password: undefined;
  Passkeys: undefined;
};
