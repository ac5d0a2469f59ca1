export {
  getWalletItems,
  loadOlderTickets,
  useHeldTickets,
  useWallet,
  type WalletItem,
} from './store/walletStore';
