export type VipRoutes = {
  VipUpgrade: undefined;
};
