export { AccountSection } from './components/AccountSection';
