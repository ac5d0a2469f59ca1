export { readMember, writeMember } from './memberDocuments';
