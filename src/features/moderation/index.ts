export { RemovalButton } from './components/DecisionButton';
export { MemberRow } from './components/MemberRow';
export { MemberSheet } from './components/MemberSheet';
export { ReportButton } from './components/ReportButton';
export { ReportSheet } from './components/ReportSheet';
export { useBlockedMemberIds } from './core/useBlocks';
