export type AuthRoutes = {
  Welcome: undefined;
  SignUp: { email?: string } | undefined;
  PasswordSignIn: { email?: string } | undefined;
  Recovery: { email?: string } | undefined;
  EmailCode: { email: string; purpose: 'sign_in' | 'recovery' };
  Password: undefined;
  Passkeys: undefined;
};
