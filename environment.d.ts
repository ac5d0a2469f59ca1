declare namespace NodeJS {
  interface ProcessEnv {
    APPLICATION_ID?: string;
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_LINK_ORIGIN?: string;
    MIMOZA_PORT_OFFSET?: string;
    MIMOZA_PUBLIC_HOST?: string;
  }
}
