export { Fragment as InputProviders } from 'react';
