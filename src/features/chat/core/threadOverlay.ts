/** What a tap in the thread opens above it. */
export type ThreadOverlay =
  | { type: 'message'; messageKey: string }
  | { type: 'report'; messageId: string }
  | { type: 'member'; memberId: string }
  | { type: 'image'; imageUrl: string };
