export type AuthRoutes = {
  Welcome: undefined;
};
