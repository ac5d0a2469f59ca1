export { PushPermissionCard } from './components/PushPermissionCard';
export { useSuppressedConversation } from './core/useSuppressedConversation';
