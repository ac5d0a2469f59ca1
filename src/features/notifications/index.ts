export { PushPermissionCard } from './components/PushPermissionCard';
export { useSuppressedConversation } from './core/useSuppressedConversation';
export { listRegisteredTokens } from './services/deviceRegistration';
