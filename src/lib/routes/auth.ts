export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
};
