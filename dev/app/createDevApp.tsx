import { createElement, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/Layout';
import { createApp, type AppProps } from '@/createApp';
import { createServices } from '@/createServices';
import { createFirebaseBackend } from '@/lib/backend/firebaseBackend';
import { initializeFirebase } from '@/lib/backend/firebaseClient';
import type { AppServices } from '@/lib/services';

import { createDevEnvironment, DEFAULT_PORTS, PROJECT_ID, SUPPORT_EMAIL } from '../environment';
import { billingStandIn } from './billing';
import { biometricsStandIn } from './biometrics';
import { connectEmulators } from './connectEmulators';
import { DevPanel } from './DevPanel';
import { mediaStandIn } from './media';
import { pushStandIn } from './push';
import { getServedUrl } from './servedUrl';

const STAND_INS = [billingStandIn, biometricsStandIn, mediaStandIn, pushStandIn];

function createDevServices(): AppServices {
  const { hostname, port } = getServedUrl();
  const environment = createDevEnvironment(Number(port) - DEFAULT_PORTS.web, hostname);
  const backend = createFirebaseBackend(() =>
    connectEmulators(initializeFirebase({ projectId: PROJECT_ID, apiKey: 'dev-api-key' }), environment),
  );
  const productionServices = createServices(backend, {
    linkOrigin: environment.webOrigin,
    functionsOrigin: environment.functionsOrigin,
    supportEmail: SUPPORT_EMAIL,
  });
  return STAND_INS.reduce((services, { overrideServices }) => overrideServices(services), productionServices);
}

export function createDevApp(): ComponentType<AppProps> {
  const App = createApp(createDevServices());

  return function DevApp(props: AppProps): ReactNode {
    return (
      <View style={layoutStyles.fill}>
        <DevPanel standIns={STAND_INS} />
        <App {...props} />
        {STAND_INS.map(({ getOverlay }, index) => getOverlay && createElement(getOverlay(), { key: index }))}
      </View>
    );
  };
}
