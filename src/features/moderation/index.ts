export { MemberSheet } from './components/MemberSheet';
export { ReportSheet } from './components/ReportSheet';
export { useBlockedMemberIds } from './core/useBlocks';
