export { InvitationRow } from './components/InvitationRow';
export { InviteCodeCard } from './components/InviteCodeCard';
export { LegalSection } from './components/LegalSection';
export { SupportContact } from './components/SupportContact';
export { openLegalPage } from './core/openLegalPage';
export { pendingInvitation } from './store/pendingInvitation';
