export { openLegalPage } from './core/openLegalPage';
export { pendingInvitation } from './store/pendingInvitation';
